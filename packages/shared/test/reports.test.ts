import { expect, test } from "bun:test";
import fc from "fast-check";
import { readSnowDepth } from "../src";

test("a depth reads the same with spaces, a unit or leading zeros", () => {
  const space = fc.constantFrom("", " ", "  ", "\u00a0", "\t");
  const unit = fc.constantFrom("", "cm", "CM", "Cm");
  const zeros = fc.constantFrom("", "0");
  fc.assert(
    fc.property(fc.nat(300), space, zeros, space, unit, space, (cm, a, zero, b, typedUnit, c) => {
      expect(readSnowDepth(`${a}${zero}${cm}${b}${typedUnit}${c}`)).toBe(cm);
    }),
    { seed: 6 },
  );
});

test("an empty field is no depth, rather than zero", () => {
  expect([readSnowDepth(""), readSnowDepth(" "), readSnowDepth("0")]).toEqual([null, null, 0]);
});

test.each(["2,5", "2.5", "20-30", "2 5", "-5", "1e2", "0x10", "25 mm", "1 m", "cm", "lots"])(
  "%j is unclear",
  (typed) => expect(readSnowDepth(typed)).toBeNaN(),
);
