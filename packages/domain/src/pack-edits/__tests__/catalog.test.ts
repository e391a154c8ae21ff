import type { PackDefinition, TableDef } from "@rockhead/api-client";
import {
  buildField,
  buildPack,
  buildTable,
  getStandardTable,
} from "@rockhead/dev/fixtures/pack-definitions";

import {
  createField,
  createTable,
  listAvailableFields,
  listAvailableProfiles,
  listAvailableTables,
  removeField,
} from "..";
import { checkPack, type TableScope } from "../../packs";

function buildScope(table: TableDef, publishedVersions: PackDefinition[] = []): TableScope {
  const pack = buildPack([table]);
  return { pack, publishedVersions, profile: pack.profiles[0]!, table };
}

test("a new field avoids a key that a published version used", () => {
  const scope = buildScope(buildTable([]), [buildPack([buildTable([buildField("torque")])])]);

  expect(createField("Torque", "text", scope).key).toBe("torque2");
});

test("a new table avoids a key that the app gives a meaning to", () => {
  expect(createTable("Core-runs", buildScope(buildTable([]))).key).toBe("coreRuns2");
});

test("a new table can be published as it is", () => {
  const table = createTable("Dynamic probes", buildScope(buildTable([])));

  expect(checkPack(buildPack([table]))).toEqual([]);
});

test("a removed standard field is offered again", () => {
  const scope = buildScope(removeField(getStandardTable("samples"), "ref"));

  expect(listAvailableFields(scope).map(({ key }) => key)).toEqual(["ref"]);
});

test("a removed table is offered as it was last published", () => {
  const versions = ["Jars", "Tubs"].map((label) =>
    buildPack([{ ...getStandardTable("samples"), label }]),
  );
  const scope = buildScope(getStandardTable("strata"), versions);

  const offers = listAvailableTables(scope, scope.profile).filter(({ key }) => key === "samples");

  expect(offers.map(({ label }) => label)).toEqual(["Tubs"]);
});

test("a ready-made profile takes the pack's own version of a table", () => {
  const pack = buildPack([{ ...getStandardTable("strata"), label: "Geology" }]);

  const [profile] = listAvailableProfiles(pack);

  expect([profile?.code, profile?.tables[0]?.label]).toEqual(["TP", "Geology"]);
});
