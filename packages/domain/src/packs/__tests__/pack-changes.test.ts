import {
  buildField,
  buildPack,
  buildRule,
  buildTable,
  STANDARD_PACK,
} from "@rockhead/dev/fixtures/pack-definitions";

import { listPackChanges } from "../list-pack-changes";
import { summarizePackChanges } from "../summarize-pack-changes";

describe("a field added in every profile", () => {
  const profiles = STANDARD_PACK.profiles.map((profile) => ({
    ...profile,
    tables: profile.tables.map((table) =>
      table.key === "samples"
        ? { ...table, fields: [...table.fields, buildField("Odour")] }
        : table,
    ),
  }));
  const changes = listPackChanges(STANDARD_PACK, { ...STANDARD_PACK, profiles });

  test("is one change", () => {
    expect(changes).toMatchObject([
      {
        description: "Adds the field Odour to Samples",
        profileCodes: ["CP", "TP", "RC", "WLS", "IP"],
      },
    ]);
  });

  test("is summarised with its table", () => {
    expect(summarizePackChanges(changes)).toBe("adds 1 field to Samples");
  });
});

test("an empty setting is the same as an absent one", () => {
  const next = buildTable([buildField("a", { formula: "", picklist: [] })], {
    forbidsOverlap: false,
  });
  expect(listPackChanges(buildPack([buildTable([buildField("a")])]), buildPack([next]))).toEqual(
    [],
  );
});

describe("a version with many changes", () => {
  const rule = buildRule("a > 0");
  const previous = buildPack(
    [buildTable([buildField("a"), buildField("b"), buildField("Torque")])],
    [rule],
  );
  const editedField = buildField("a", { label: "Blows", required: true, decimals: 0, order: 1 });
  const next = buildPack(
    [buildTable([editedField, buildField("b")]), buildTable([], { key: "gas", label: "Gas" })],
    [{ ...rule, severity: "warning" }],
  );
  const changes = listPackChanges(previous, { ...next, locationTypes: ["DP"] });

  test("lists each in users' words", () => {
    expect(changes.map((change) => change.description)).toEqual([
      "Adds the table Gas",
      "Changes the field order of Probes",
      "Removes the field Torque from Probes",
      "In Probes, renames a to Blows, makes Blows required and changes the decimal places of Blows",
      "Changes the severity of the warning “Check the value.”",
      "Changes the location types",
    ]);
  });

  test("is summarised by its first three kinds of change", () => {
    expect(summarizePackChanges(changes)).toBe(
      "adds 1 table, changes 1 table, removes 1 field from Probes and makes 3 other changes",
    );
  });
});
