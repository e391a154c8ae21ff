import type { Rule } from "@rockhead/api-client";

import { TABLE_KEYS } from "../tables";

export const STANDARD_RULES: readonly Omit<Rule, "id">[] = [
  {
    table: TABLE_KEYS.samples,
    expression: "containerCount >= 1 and containerCount <= 20",
    severity: "critical",
    message: "Enter between 1 and 20 containers.",
  },
  {
    table: TABLE_KEYS.samples,
    expression: "tubeRecovery >= 0 and tubeRecovery <= 100",
    severity: "warning",
    message: "Recovery is normally between 0 and 100%.",
  },
  {
    table: TABLE_KEYS.spt,
    expression: "casingDepth <= top",
    severity: "warning",
    message: "The casing is deeper than the top of the test.",
  },
  {
    table: TABLE_KEYS.spt,
    expression: "energyRatio > 0 and energyRatio <= 100",
    severity: "critical",
    message: "The energy ratio must be between 1 and 100%.",
  },
  {
    table: TABLE_KEYS.handVane,
    expression: "residualStrength <= peakStrength",
    severity: "warning",
    message: "The residual strength is higher than the peak.",
  },
  {
    table: TABLE_KEYS.pid,
    expression: "concentration >= 0",
    severity: "warning",
    message: "The reading is below zero. Check the calibration.",
  },
  {
    table: TABLE_KEYS.coreRuns,
    expression: "recovered >= 0 and solidCore >= 0 and rqdLength >= 0",
    severity: "critical",
    message: "A length of core can’t be less than zero.",
  },
  {
    table: TABLE_KEYS.coreRuns,
    expression: "recovered <= base - top",
    severity: "warning",
    message: "The core recovered is longer than the run.",
  },
  {
    table: TABLE_KEYS.coreRuns,
    expression: "solidCore <= recovered",
    severity: "warning",
    message: "The solid core is longer than the core recovered.",
  },
  {
    table: TABLE_KEYS.coreRuns,
    expression: "rqdLength <= solidCore",
    severity: "warning",
    message: "The pieces over 100 mm add up to more than the solid core.",
  },
  {
    table: TABLE_KEYS.flush,
    expression: "minReturn <= maxReturn",
    severity: "warning",
    message: "The lowest return is above the highest.",
  },
  {
    table: TABLE_KEYS.waterStrikes,
    expression: "sealedDepth >= top",
    severity: "warning",
    message: "The seal is above the strike.",
  },
  {
    table: TABLE_KEYS.waterReadings,
    expression: "waterDepth <= top",
    severity: "warning",
    message: "The water is deeper than the strike.",
  },
  {
    table: TABLE_KEYS.progress,
    expression: "casingDepth <= top",
    severity: "warning",
    message: "The casing is deeper than the hole.",
  },
  {
    table: TABLE_KEYS.progress,
    expression: "waterDepth <= top",
    severity: "warning",
    message: "The water is deeper than the hole.",
  },
  {
    table: TABLE_KEYS.chiselling,
    expression: "durationMinutes >= 0",
    severity: "critical",
    message: "The duration can’t be less than zero.",
  },
  {
    table: TABLE_KEYS.standingTime,
    expression: "durationMinutes >= 0",
    severity: "critical",
    message: "The duration can’t be less than zero.",
  },
  {
    table: TABLE_KEYS.shifts,
    expression: "endedAt >= startedAt",
    severity: "critical",
    message: "The shift can’t end before it starts.",
  },
];
