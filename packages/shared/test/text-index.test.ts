import { expect, test } from "bun:test";
import fc from "fast-check";
import { indexTexts } from "../src/rules/text-index";

const text = (maxLength) => fc.string({ unit: fc.constantFrom("a", "b", "å", " "), maxLength });

test("the index finds what a look at every text finds, whatever it was asked before", () => {
  fc.assert(
    fc.property(fc.array(text(12)), fc.array(fc.array(text(5), { maxLength: 3 })), (all, asks) => {
      const holding = indexTexts(all, (each) => each);
      for (const needles of asks) {
        const expected = all.filter((each) => needles.every((needle) => each.includes(needle)));
        expect([...holding(...needles)]).toEqual(expected);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
