import type {
  Location,
  LogRecord,
  OverriddenWarning,
  PackDefinition,
  Role,
} from "@rockhead/api-client";
import { createDefaultValues, createRecord } from "@rockhead/domain/records";
import { findTable } from "@rockhead/domain/tables";
import {
  buildOverriddenWarnings,
  validateRecord,
  type ValidationInput,
} from "@rockhead/domain/validation";
import { v5 as createNameBasedUuid } from "uuid";

import type { Entry } from "./entries/entry";
import type { ScheduledEntry } from "./entries/shifts";
import type { ProjectSpec } from "./project-spec";
import { TEST_LOGIN_BY_ROLE } from "./test-logins";

export interface SeedContext {
  readonly spec: ProjectSpec;
  /** Row ids are derived from this UUID, so they are the same in every run. */
  readonly projectId: string;
  readonly pack: PackDefinition;
  readonly userIds: Readonly<Record<Role, string>>;
  /** Shifts are dated on the business days before this time. */
  readonly now: Date;
}

const ENGINEER_TABLE_KEYS: readonly Entry["tableKey"][] = [
  "strata",
  "details",
  "coreRuns",
  "fractures",
  "handVane",
  "pid",
  "method",
];

/** Saves `entries` in order as the record form would, with the pack's defaults. */
export function buildRecords(
  context: SeedContext,
  location: Location,
  entries: readonly ScheduledEntry[],
): LogRecord[] {
  const records: LogRecord[] = [];
  for (const entry of entries) records.push(buildNextRecord(context, location, entry, records));
  return records;
}

function buildNextRecord(
  { spec, projectId, pack, userIds }: SeedContext,
  location: Location,
  entry: ScheduledEntry,
  records: readonly LogRecord[],
): LogRecord {
  const { tableKey, createdAt: now, overrideReason } = entry;
  const table = findTable(pack, location.activityCode, tableKey);
  if (!table) throw new Error(`The pack "${pack.name}" has no table ${tableKey}`);
  const role =
    location.activityCode === "TP" || ENGINEER_TABLE_KEYS.includes(tableKey)
      ? "engineer"
      : "driller";
  const userName = TEST_LOGIN_BY_ROLE[role].displayName;
  const values = createDefaultValues({
    table,
    records,
    now,
    userName,
    prefilledValues: entry.values,
  });
  const form = { table, values, location };

  return createRecord(createNameBasedUuid(String(records.length), location.id), {
    ...form,
    project: { id: projectId, code: spec.code, packVersion: spec.packVersion },
    overriddenWarnings: overrideWarnings(
      { ...form, records, rules: pack.rules, projectCode: spec.code, depthUnit: "m" },
      overrideReason,
    ),
    userId: userIds[role],
    now,
  });
}

function overrideWarnings(input: ValidationInput, reason: string | undefined): OverriddenWarning[] {
  if (!reason) return [];
  const findings = validateRecord(input);
  return buildOverriddenWarnings(
    findings,
    Object.fromEntries(findings.map(({ ruleId }) => [ruleId, reason])),
  );
}
