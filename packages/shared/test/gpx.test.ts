import { expect, test } from "bun:test";
import { LIMITS, SPORTS } from "../src";
import { readGpx, summarise, UnreadableGpx, writeGpx } from "../src/track";
import { outing, T0 } from "./outings";

const point = (n) =>
  `<trkpt lat="60.600${n}" lon="15.6"><ele>20${n}</ele><time>2027-01-09T09:00:${n}0Z</time></trkpt>`;
const segment = (...numbers) => `<trkseg>${numbers.map(point).join("\n")}</trkseg>`;
const file = (body) =>
  `<?xml version="1.0"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>\n`;
const plain = file(`<trk><name>Åsen &amp; back</name>${segment(0, 1, 2)}</trk>`);
const fix = (n) => ({ t: T0 + n * 10_000, lat: Number(`60.600${n}`), lon: 15.6, alt: 200 + n });

function causeOf(text) {
  try {
    readGpx(text);
  } catch (error) {
    return error instanceof UnreadableGpx ? error.cause : error;
  }
}

test.each([
  ["as it is", plain],
  ["as GPX 1.0", plain.replace('"1.1"', '"1.0"').replace("1/1", "1/0")],
  ["with a byte-order mark and CRLF", `\uFEFF${plain.replaceAll("\n", "\r\n")}`],
  ["with prefixes", plain.replace(/<(\/?)(?=\w)/g, "<$1g:").replace("xmlns", "xmlns:g")],
  ["with an offset", plain.replaceAll("T09", "T10").replaceAll("0Z", "0+01:00")],
  ["with a short offset", plain.replaceAll("T09", "T04").replaceAll("0Z", "0.000000-0500")],
  ["with no zone", plain.replaceAll("0Z", "0")],
  ["with single quotes and padding", plain.replaceAll('"', "'").replaceAll("<time>", "<time>\n ")],
  [
    "with CDATA and comments",
    plain.replace("Åsen &amp; back", "<![CDATA[Åsen & back]]><!-- <a> -->"),
  ],
  [
    "with extensions",
    plain.replaceAll(
      "</trkpt>",
      "<extensions><x:time>7</x:time><x:ele>1</x:ele></extensions></trkpt>",
    ),
  ],
  [
    "with waypoints",
    plain.replace(
      "<trk>",
      '<wpt lat="1" lon="1"><name>Hut</name><time>2020-01-01T00:00:00Z</time></wpt><trk>',
    ),
  ],
  [
    "with a point lacking a time",
    plain.replace("</trkseg>", '<trkpt lat="61" lon="15"/></trkseg>'),
  ],
  [
    "with a point lacking a place",
    plain.replace("</trkseg>", `${point(3).replace("15.6", "")}</trkseg>`),
  ],
])("a file reads the same %s", (_, text) => {
  expect(readGpx(text)).toEqual({
    track: [[0, 1, 2].map(fix)],
    name: "Åsen & back",
    activity: null,
    sport: null,
  });
});

test("tracks and segments stay apart, in the order of time", () => {
  const text = file(
    `<trk>${segment(4, 5)}</trk><trk>${segment(0, 1)}<trkseg/>${segment(2, 3)}</trk>`,
  );
  expect(readGpx(text).track).toEqual(
    [
      [0, 1],
      [2, 3],
      [4, 5],
    ].map((numbers) => numbers.map(fix)),
  );
});

test.each([
  ["cross_country_skiing", "classic"],
  ["NordicSki", "classic"],
  ["skate_skiing_ws", "skate"],
  ["RollerSki", "rollerski"],
  ["inline_skating", null],
  ["running", null],
])("the activity %s is %p", (activity, sport) => {
  expect(readGpx(plain.replace("<trk>", `<trk><type>${activity}</type>`))).toMatchObject({
    activity,
    sport,
  });
});

test.each([
  ["no_times", () => plain.replace(/<time>.*?<\/time>/g, "")],
  ["no_times", () => plain.replace(/:\d0Z/g, ":00Z")],
  ["no_times", () => file('<rte><rtept lat="1" lon="1"/><rtept lat="2" lon="1"/></rte>')],
  ["no_points", () => file("<trk><trkseg/></trk>")],
  ["not_gpx", () => '<?xml version="1.0"?><TrainingCenterDatabase></TrainingCenterDatabase>'],
  ["not_gpx", () => "\x0e\x10\0\0.FIT\x01<\x02"],
  ["not_gpx", () => ""],
  ["not_gpx", () => file("<a>".repeat(100_000))],
  ["too_large", () => plain + " ".repeat(LIMITS.gpxBytes)],
  ["too_many_points", () => file(`<trk>${"<trkpt/>".repeat(LIMITS.trackPoints + 1)}</trk>`)],
])("a file is refused as %s", (cause, text) => expect(causeOf(text())).toBe(cause));

test("a file cut off anywhere says so", () => {
  for (let end = plain.indexOf("<trk>"); end <= plain.indexOf("</gpx>") + 4; end++) {
    expect(causeOf(plain.slice(0, end))).toBe("cut_off");
  }
});

test.each(SPORTS)("an exported %s session imports as it was, its title as text", (sport) => {
  const fixes = outing([{ sec: 60, kmh: 14, climb: 0.1 }], { everySec: 1.5 }).fixes.map(
    ({ acc, ...rest }) => rest,
  );
  const track = [fixes.slice(0, 20), fixes.slice(25).map(({ alt, ...rest }) => rest)].flatMap(
    (part) => summarise(part).track,
  );
  const title = `</name><b a="1"> & &amp; ]]> ⛷️ 🎿`;
  const text = writeGpx({ title: `${title}\x07`, sport, track });
  expect(readGpx(text)).toMatchObject({ name: title, sport });
  expect(readGpx(text).track).toEqual(track);
});
