import { describe, expect, test } from "bun:test";
import { GROUND_COLOURS, TRACE_COLOURS, TRAIL_CASING, TRAIL_LINES } from "../src/look";

/** The WCAG contrast ratio of two `#rrggbb` colours. */
function contrast(...colours) {
  const [darker, lighter] = colours
    .map((colour) =>
      [0.2126, 0.7152, 0.0722].reduce((sum, weight, i) => {
        const value = parseInt(colour.slice(1 + 2 * i, 3 + 2 * i), 16) / 255;
        return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
      }, 0),
    )
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test("every tone has a colour and a pattern of its own", () => {
  const looks = Object.values(TRAIL_LINES);
  expect(new Set(looks.map(({ colour }) => colour)).size).toBe(looks.length);
  expect(new Set(looks.map(({ dash }) => dash.join())).size).toBe(looks.length);
});

describe.each(["light", "dark"])("in the %s scheme", (scheme) => {
  const { ground, abroad, water, forest, placeName, text } = GROUND_COLOURS[scheme];
  const casing = TRAIL_CASING[scheme].colour;

  test.each([ground, abroad, water, forest])("lines and names stand out on %s", (under) => {
    for (const { colour } of Object.values(TRAIL_LINES)) {
      expect(contrast(colour, casing)).toBeGreaterThan(4.5);
      expect(Math.max(contrast(colour, under), contrast(casing, under))).toBeGreaterThan(7);
    }
    expect(contrast(TRACE_COLOURS[scheme].trace, under)).toBeGreaterThan(3);
    for (const ink of [placeName, text]) expect(contrast(ink, under)).toBeGreaterThan(4.5);
  });
});
