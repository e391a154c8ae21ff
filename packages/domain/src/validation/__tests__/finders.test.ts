import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import * as fc from "fast-check";

import { findDuplicateBarcodes, findDuplicateLocIds } from "../find-duplicates";
import { findGaps, findOverlaps } from "../find-overlaps-and-gaps";
import { measureOverlap } from "../intervals";
import { buildStratum } from "./validation-fixtures";

test("findOverlaps flags the same records as comparing every pair", () => {
  const property = fc.property(fc.array(fc.tuple(fc.nat(30), fc.nat(6))), (intervals) => {
    const strata = intervals.map(([top, thickness]) => buildStratum(top, top + thickness));
    const expected = strata.filter((left) =>
      strata.some((right) => left !== right && measureOverlap(left, right) > 0),
    );
    const flagged = findOverlaps(strata, STANDARD_PACK).flatMap((overlap) => [
      overlap.upperRecord,
      overlap.lowerRecord,
    ]);
    expect(new Set(flagged)).toEqual(new Set(expected));
  });
  fc.assert(property, { seed: 1 });
});

test("findOverlaps ignores other locations, deleted records and tables that allow overlaps", () => {
  const variants = [
    {},
    { locationId: "other" },
    { deleted: true },
    { tableKey: "samples" },
    { tableKey: "samples" },
  ];
  const records = variants.map((overrides) => buildStratum(0, 1, overrides));
  expect(findOverlaps(records, STANDARD_PACK)).toEqual([]);
});

test("findGaps reports the uncovered depths from ground level", () => {
  const strata = [buildStratum(6, 7), buildStratum(0.5, 5), buildStratum(1, 2), buildStratum(7, 8)];
  expect(findGaps(strata)).toMatchObject([
    { top: 0, base: 0.5 },
    { top: 5, base: 6 },
  ]);
});

test("findDuplicateBarcodes ignores deleted records and those without a barcode", () => {
  const records = ["A", "A", "B", null, null].map((barcode) => ({ barcode, deleted: false }));
  expect(findDuplicateBarcodes([...records, { barcode: "B", deleted: true }])).toEqual([
    records.slice(0, 2),
  ]);
});

test("findDuplicateLocIds ignores case and outer spaces", () => {
  const locations = ["BH1", " bh1 ", "BH 1"].map((locId) => ({ locId, deleted: false }));
  expect(findDuplicateLocIds(locations)).toEqual([locations.slice(0, 2)]);
});
