import type { ActivityProfile, PackDefinition } from "@rockhead/api-client";

import {
  BACKFILL_TABLE,
  INSTALLATION_TABLE,
  METHOD_LABELS,
  METHOD_TABLE,
} from "./construction-tables";
import {
  CASING_TABLE,
  CHISELLING_TABLE,
  FLUSH_TABLE,
  HOLE_DIAMETER_TABLE,
  PROGRESS_TABLE,
} from "./drilling-tables";
import {
  CORE_RUNS_TABLE,
  DETAILS_TABLE,
  DRILLERS_LOG_TABLE,
  FRACTURES_TABLE,
  STRATA_TABLE,
} from "./geology-tables";
import { HAND_VANE_TABLE, PID_TABLE, SPT_TABLE } from "./in-situ-test-tables";
import { SAMPLES_TABLE } from "./samples-table";
import { SHIFTS_TABLE, STANDING_TIME_TABLE } from "./shift-tables";
import { STANDARD_RULES } from "./standard-rules";
import { WATER_READINGS_TABLE, WATER_STRIKES_TABLE } from "./water-tables";

const BOREHOLE_TABLES = [
  WATER_STRIKES_TABLE,
  WATER_READINGS_TABLE,
  PROGRESS_TABLE,
  CASING_TABLE,
  HOLE_DIAMETER_TABLE,
  DETAILS_TABLE,
  DRILLERS_LOG_TABLE,
  SHIFTS_TABLE,
  STANDING_TIME_TABLE,
  METHOD_TABLE,
  BACKFILL_TABLE,
  INSTALLATION_TABLE,
];
const PIT_TABLES = [
  STRATA_TABLE,
  SAMPLES_TABLE,
  HAND_VANE_TABLE,
  PID_TABLE,
  WATER_STRIKES_TABLE,
  WATER_READINGS_TABLE,
  DETAILS_TABLE,
  METHOD_TABLE,
  BACKFILL_TABLE,
];

export const STANDARD_PROFILES: readonly ActivityProfile[] = [
  {
    code: "CP",
    name: "Cable percussion",
    tables: [
      STRATA_TABLE,
      SAMPLES_TABLE,
      SPT_TABLE,
      ...BOREHOLE_TABLES,
      CHISELLING_TABLE,
      PID_TABLE,
    ],
  },
  { code: "TP", name: "Trial pitting", tables: [...PIT_TABLES, SHIFTS_TABLE, STANDING_TIME_TABLE] },
  {
    code: "RC",
    name: "Rotary coring",
    tables: [
      STRATA_TABLE,
      CORE_RUNS_TABLE,
      FRACTURES_TABLE,
      SAMPLES_TABLE,
      FLUSH_TABLE,
      SPT_TABLE,
      ...BOREHOLE_TABLES,
    ],
  },
  {
    code: "WLS",
    name: "Windowless sampling",
    tables: [
      STRATA_TABLE,
      SAMPLES_TABLE,
      SPT_TABLE,
      HAND_VANE_TABLE,
      PID_TABLE,
      ...BOREHOLE_TABLES,
    ],
  },
  { code: "IP", name: "Inspection pit", tables: PIT_TABLES },
];

/** Profiles share their table objects, so update the result immutably. */
export function createUkStandardPack(generateId: () => string): PackDefinition {
  return {
    name: "UK standard",
    profiles: [...STANDARD_PROFILES],
    rules: STANDARD_RULES.map((rule) => ({ id: generateId(), ...rule })),
    locationTypes: [...Object.keys(METHOD_LABELS), "CP+RC"],
  };
}

export function createBlankPack(): PackDefinition {
  return { name: "New pack", profiles: [], rules: [] };
}
