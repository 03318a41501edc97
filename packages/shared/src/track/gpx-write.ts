import XMLBuilder from "fast-xml-builder";
import type { Sport } from "../schemas/sessions";
import type { Fix, Track } from "./types";

const ACTIVITIES: Record<Sport, string> = {
  classic: "cross_country_skiing",
  skate: "skate_skiing",
  rollerski: "roller_skiing",
};

/** Characters that XML cannot hold, even escaped. */
const NOT_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const trackPoint = ({ t, lat, lon, alt }: Fix) => ({
  "@_lat": lat.toFixed(6),
  "@_lon": lon.toFixed(6),
  ele: alt?.toFixed(1),
  time: new Date(t).toISOString().replace(".000", ""),
});

/** One session as GPX 1.1. */
export function writeGpx(session: { title: string; sport: Sport; track: Track }): string {
  return new XMLBuilder({ ignoreAttributes: false, format: true, indentBy: "" }).build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "cross-country-ski-trail",
      "@_xmlns": "http://www.topografix.com/GPX/1/1",
      trk: {
        name: session.title.replace(NOT_XML, ""),
        type: ACTIVITIES[session.sport],
        trkseg: session.track.map((segment) => ({ trkpt: segment.map(trackPoint) })),
      },
    },
  });
}
