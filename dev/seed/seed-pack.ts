import { randomUUID } from "node:crypto";

import {
  fetchPack,
  unwrapResponse,
  type ApiClient,
  type FieldDef,
  type PackDefinition,
  type TableDef,
} from "@rockhead/api-client";
import { createUkStandardPack } from "@rockhead/domain/pack-templates";
import { TABLE_KEYS } from "@rockhead/domain/tables";

import { publishNewPack, publishPackVersion } from "../node/api/packs";
import type { ProjectSpec } from "./project-spec";

/** Publishes the UK standard pack up to `version` unless that is done, and resolves to its id. */
export async function seedPack(
  api: ApiClient,
  version: ProjectSpec["packVersion"],
): Promise<string> {
  const template = createUkStandardPack(randomUUID);
  const summaries = await unwrapResponse(api.GET("/packs"));
  const summary = summaries.find(({ name }) => name === template.name);
  const { id } = summary ?? (await publishNewPack(api, template));
  if (version > (summary?.versions.length ?? 1)) {
    const firstVersion = await fetchPack(api, id, 1);
    await publishPackVersion(api, id, buildSecondVersion(firstVersion));
  }
  return id;
}

function buildSecondVersion({
  name,
  profiles,
  rules,
  locationTypes,
}: PackDefinition): PackDefinition {
  return {
    name,
    rules,
    locationTypes,
    profiles: profiles.map((profile) => ({
      ...profile,
      tables: profile.tables.map(addCoolBoxField),
    })),
  };
}

function addCoolBoxField(table: TableDef): TableDef {
  if (table.key !== TABLE_KEYS.samples) return table;
  const field: FieldDef = {
    key: "coolBox",
    label: "Cool box",
    type: "text",
    required: false,
    order: table.fields.length,
    visibleWhen: 'type == "ES"',
  };
  return { ...table, fields: [...table.fields, field] };
}
