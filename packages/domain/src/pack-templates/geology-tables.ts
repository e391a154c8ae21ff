import { LEGEND_LABELS } from "../geology";
import { FIELD_KEYS, TABLE_KEYS } from "../tables";
import {
  CARRY_FORWARD,
  defineDepth,
  defineField,
  defineInterval,
  defineLength,
  definePicklist,
  defineRemarks,
  defineTable,
  type FieldTemplate,
} from "./field-builders";

const { strata, details, drillersLog, coreRuns, fractures } = FIELD_KEYS;

export const STRATA_TABLE = defineTable({
  key: TABLE_KEYS.strata,
  label: "Strata",
  singularLabel: "Stratum",
  agsGroup: "GEOL",
  forbidsOverlap: true,
  fields: [
    ...defineInterval("GEOL_TOP", "GEOL_BASE"),
    defineField("description", strata.description, "Description", { agsHeading: "GEOL_DESC" }),
    definePicklist(strata.legendCode, "Legend", LEGEND_LABELS, { agsHeading: "GEOL_LEG" }),
    defineField("text", strata.geologyUnit, "Geology unit", { agsHeading: "GEOL_GEOL" }),
    defineLength(strata.thickness, "Thickness", { formula: "base - top" }),
    defineRemarks("GEOL_REM"),
  ],
});

export const DETAILS_TABLE = defineTable({
  key: TABLE_KEYS.details,
  label: "Details",
  singularLabel: "Detail",
  agsGroup: "DETL",
  fields: [
    defineDepth("Top", "DETL_TOP"),
    defineLength("base", "Base", { agsHeading: "DETL_BASE" }),
    defineField("text", details.description, "Description", { agsHeading: "DETL_DESC" }),
  ],
});

export const DRILLERS_LOG_TABLE = defineTable({
  key: TABLE_KEYS.drillersLog,
  label: "Driller’s log",
  singularLabel: "Driller’s log entry",
  agsGroup: "DLOG",
  forbidsOverlap: true,
  fields: [
    ...defineInterval("DLOG_TOP", "DLOG_BASE"),
    defineField("description", drillersLog.description, "Description", { agsHeading: "DLOG_DESC" }),
    defineRemarks("DLOG_REM"),
  ],
});

export const CORE_RUNS_TABLE = defineTable({
  key: TABLE_KEYS.coreRuns,
  label: "Core runs",
  singularLabel: "Core run",
  agsGroup: "CORE",
  forbidsOverlap: true,
  fields: [
    ...defineInterval("CORE_TOP", "CORE_BASE"),
    defineLength(coreRuns.recovered, "Recovered"),
    defineRunPercentage(coreRuns.recoveryPercent, "Recovery", coreRuns.recovered, "CORE_PREC"),
    defineLength("solidCore", "Solid core"),
    defineRunPercentage(coreRuns.scrPercent, "SCR", "solidCore", "CORE_SREC"),
    defineLength("rqdLength", "Pieces over 100 mm"),
    defineRunPercentage(coreRuns.rqdPercent, "RQD", "rqdLength", "CORE_RQD"),
    defineField("int", "diameter", "Core diameter", {
      unit: "mm",
      default: CARRY_FORWARD,
      agsHeading: "CORE_DIAM",
    }),
    defineRemarks("CORE_REM"),
  ],
});

export const FRACTURES_TABLE = defineTable({
  key: TABLE_KEYS.fractures,
  label: "Fractures",
  singularLabel: "Fracture zone",
  agsGroup: "FRAC",
  fields: [
    ...defineInterval("FRAC_FROM", "FRAC_TO"),
    defineField("reading", fractures.fractureIndex, "Fractures per metre", {
      agsHeading: "FRAC_FI",
    }),
    defineField("reading", "minSpacing", "Closest spacing", {
      unit: "mm",
      agsHeading: "FRAC_IMIN",
    }),
    defineField("reading", "averageSpacing", "Typical spacing", {
      unit: "mm",
      agsHeading: "FRAC_IAVE",
    }),
    defineField("reading", "maxSpacing", "Widest spacing", { unit: "mm", agsHeading: "FRAC_IMAX" }),
    defineField("text", "fractureSet", "Set", { default: CARRY_FORWARD, agsHeading: "FRAC_SET" }),
    defineRemarks("FRAC_REM"),
  ],
});

function defineRunPercentage(
  key: string,
  label: string,
  lengthKey: string,
  agsHeading: string,
): FieldTemplate {
  const formula = `round(${lengthKey} / (base - top) * 100, 1)`;
  return defineField("number", key, label, { unit: "%", decimals: 1, formula, agsHeading });
}
