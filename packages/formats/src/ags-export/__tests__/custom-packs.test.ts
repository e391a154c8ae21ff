import type { TableDef } from "@rockhead/api-client";
import { buildField, buildPack, buildTable } from "@rockhead/dev/fixtures/pack-definitions";

import type { VersionedPack } from "../../project-data";
import { buildTableRecord, exportProject } from "./export-helpers";

function buildVersions(...tables: TableDef[]): VersionedPack[] {
  return tables.map((table, index) => ({ ...buildPack([table]), version: index + 1 }));
}

test("a table without a group becomes a custom group with numbered rows", async () => {
  const file = await exportProject({
    packs: buildVersions(buildTable([buildField("torque", { unit: "Nm", decimals: 1 })])),
    records: [buildTableRecord("probes", { torque: 5 }), buildTableRecord("probes", { torque: 5 })],
  });

  expect(file.listRows("XPRO")).toEqual([
    { LOCA_ID: "BH1", XPRO_SEQ: "1", XPRO_TORQ: "5.0" },
    { LOCA_ID: "BH1", XPRO_SEQ: "2", XPRO_TORQ: "5.0" },
  ]);
  expect(file.listRows("DICT").filter((row) => row.DICT_GRP === "XPRO")).toMatchObject([
    { DICT_TYPE: "GROUP", DICT_DESC: "Probes", DICT_PGRP: "LOCA" },
    { DICT_HDNG: "LOCA_ID", DICT_STAT: "KEY" },
    { DICT_HDNG: "XPRO_SEQ", DICT_STAT: "KEY" },
    { DICT_HDNG: "XPRO_TORQ", DICT_DTYP: "1DP", DICT_UNIT: "Nm" },
  ]);
});

test.each(["LOCA", "ICBR"])("a table cannot take the reserved group name %s", async (agsGroup) => {
  const file = await exportProject({
    packs: buildVersions(buildTable([buildField("torque")], { agsGroup })),
    records: [buildTableRecord("probes", { torque: 5 })],
  });

  expect(file.listRows("XPRO")).toMatchObject([{ XPRO_TORQ: "5" }]);
});

test("fields whose keys abbreviate alike get different headings", async () => {
  const file = await exportProject({
    packs: buildVersions(buildTable([buildField("methane"), buildField("method")])),
    records: [buildTableRecord("probes", { methane: 1, method: 2 })],
  });

  expect(file.listRows("XPRO")).toMatchObject([{ XPRO_METH: "1", XPRO_MET2: "2" }]);
});

test("each record is calculated with the formula of its own pack version", async () => {
  const buildVersion = (formula: string): TableDef =>
    buildTable([buildField("blows"), buildField("result", { formula })]);

  const file = await exportProject({
    packs: buildVersions(buildVersion("blows * 2"), buildVersion("blows * 3")),
    records: [1, 2].map((packVersion) =>
      buildTableRecord("probes", { blows: 10 }, { packVersion }),
    ),
  });

  expect(file.listRows("XPRO").map((row) => row.XPRO_RESU)).toEqual(["20", "30"]);
});

test("a field that a later version removed is still written", async () => {
  const file = await exportProject({
    packs: buildVersions(buildTable([buildField("torque")]), buildTable([buildField("blows")])),
    records: [buildTableRecord("probes", { torque: 5 })],
  });

  expect(file.listRows("XPRO")).toMatchObject([{ XPRO_TORQ: "5" }]);
});

test("a value that no pack version defines is still written", async () => {
  const file = await exportProject({
    records: [buildTableRecord("strata", { top: 0, odour: "Diesel" })],
  });

  expect(file.listRows("GEOL")).toMatchObject([{ GEOL_ODOU: "Diesel" }]);
});

test("headings follow dictionary order, with custom ones last", async () => {
  const fields = [
    buildField("smell", { type: "text" }),
    buildField("base", { agsHeading: "GEOL_BASE" }),
    buildField("top", { agsHeading: "GEOL_TOP" }),
  ];

  const file = await exportProject({
    packs: buildVersions(buildTable(fields, { agsGroup: "GEOL" })),
    records: [buildTableRecord("probes", { top: 0, base: 1, smell: "None" })],
  });

  expect(Object.keys(file.listRows("GEOL")[0] ?? {})).toEqual([
    "LOCA_ID",
    "GEOL_TOP",
    "GEOL_BASE",
    "GEOL_SMEL",
  ]);
});

test("a numeric heading that holds a text reading is typed as text or number", async () => {
  const field = buildField("water", { type: "reading", agsHeading: "SAMP_WDEP" });

  const file = await exportProject({
    packs: buildVersions(buildTable([field], { agsGroup: "SAMP" })),
    records: [buildTableRecord("probes", { water: "Dry" })],
  });

  expect(file.findColumn("SAMP_WDEP")?.type).toBe("XN");
});

test("two tables with one group are written as one group", async () => {
  const fields = [buildField("top", { agsHeading: "SAMP_TOP" })];
  const tables = ["soil", "water"].map((key) => buildTable(fields, { key, agsGroup: "SAMP" }));

  const file = await exportProject({
    packs: [{ ...buildPack(tables), version: 1 }],
    records: [buildTableRecord("soil", { top: 1 }), buildTableRecord("water", { top: 1 })],
  });

  expect(file.listRows("SAMP")).toHaveLength(2);
  expect(file.flags).toHaveLength(2);
});
