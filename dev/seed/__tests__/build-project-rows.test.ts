import { randomUUID } from "node:crypto";

import type { LogRecord, SptValue } from "@rockhead/api-client";
import { createUkStandardPack } from "@rockhead/domain/pack-templates";
import { calculateSptResult } from "@rockhead/domain/spt";
import { findTable } from "@rockhead/domain/tables";
import { findGaps, getBlockingFindings, validateRecord } from "@rockhead/domain/validation";

import { buildProjectRows } from "../build-project-rows";
import { buildLocationEntries } from "../entries/location-entries";
import { SEED_PROJECTS } from "../projects";
import { FLOOD_WALL } from "../projects/flood-wall";

const pack = createUkStandardPack(randomUUID);
const context = {
  pack,
  projectId: randomUUID(),
  userIds: { admin: randomUUID(), engineer: randomUUID(), driller: randomUUID() },
  now: new Date("2026-03-10T12:00:00Z"),
};

describe.each(SEED_PROJECTS)("$code", (spec) => {
  const rows = buildProjectRows({ ...context, spec });
  const listSiblings = ({ locationId }: LogRecord) =>
    rows.records.filter((record) => record.locationId === locationId);

  test("the same context gives the same rows", () => {
    expect(buildProjectRows({ ...context, spec })).toEqual(rows);
  });

  test("every record could be saved through the form", () => {
    const blockingFindings = rows.records.flatMap((record) => {
      const findings = validateRecord({
        table: findTable(pack, record.activityCode, record.tableKey)!,
        rules: pack.rules,
        values: record.values,
        records: listSiblings(record).filter(({ id }) => id !== record.id),
        location: rows.locations.find(({ id }) => id === record.locationId)!,
        projectCode: spec.code,
        depthUnit: "m",
      });
      const reasons = record.overriddenWarnings.map(({ ruleId, reason }) => [ruleId, reason]);
      return getBlockingFindings(findings, Object.fromEntries(reasons));
    });

    expect(blockingFindings).toEqual([]);
  });

  test("entries use only the pack's fields and picklist codes", () => {
    const entries = spec.locations.flatMap((location, index) =>
      buildLocationEntries(location, index, pack),
    );

    const unknownValues = entries.flatMap(({ tableKey, values }) =>
      Object.entries(values).filter(([fieldKey, value]) => {
        const field = findTable(pack, "CP", tableKey)!.fields.find(({ key }) => key === fieldKey);
        return !field || field.picklist?.includes(String(value)) === false;
      }),
    );

    expect(unknownValues).toEqual([]);
  });

  test("every record was created during a shift at its location", () => {
    const isDuringShift = (record: LogRecord) =>
      listSiblings(record).some(
        ({ tableKey, values }) =>
          tableKey === "shifts" &&
          String(values.startedAt) <= record.createdAt &&
          record.createdAt <= String(values.endedAt),
      );

    expect(rows.records.filter((record) => !isDuringShift(record))).toEqual([]);
  });

  test("no record is dated in the future", () => {
    expect(rows.records.filter(({ createdAt }) => new Date(createdAt) > context.now)).toEqual([]);
  });
});

describe("the flood wall", () => {
  const { locations, records } = buildProjectRows({ ...context, spec: FLOOD_WALL });
  const listBh1Records = (tableKey: string) =>
    records.filter(
      (record) => record.locationId === locations[0]?.id && record.tableKey === tableKey,
    );

  test("BH1's samples are numbered in depth order", () => {
    expect(listBh1Records("samples").map(({ barcode, top }) => [barcode, top])).toEqual([
      ["P01-BH1-S1", 0.5],
      ["P01-BH1-S2", 1.2],
      ["P01-BH1-S3", 2.2],
      ["P01-BH1-S4", 3.5],
      ["P01-BH1-S5", 5.2],
    ]);
  });

  test("BH1's N values rise from the clay to the gravel", () => {
    const nValues = listBh1Records("spt").map(
      ({ values }) => calculateSptResult(values.spt as SptValue).nValue,
    );

    expect(nValues).toEqual([9, 18, 36]);
  });

  test("two records have an overridden warning", () => {
    const overriddenRecords = records.filter(
      ({ overriddenWarnings }) => overriddenWarnings.length > 0,
    );

    expect(overriddenRecords.map(({ tableKey }) => tableKey)).toEqual(["coreRuns", "handVane"]);
  });

  test("the strata have one gap", () => {
    expect(findGaps(records)).toMatchObject([{ top: 2.6, base: 3 }]);
  });

  test("one location has no position", () => {
    expect(locations.filter(({ lat }) => lat === null)).toMatchObject([{ locId: "TP8" }]);
  });
});
