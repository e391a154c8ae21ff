import { FIELD_KEYS, TABLE_KEYS } from "../tables";
import {
  CARRY_FORWARD,
  defineDepth,
  defineField,
  defineInterval,
  defineLength,
  defineRemarks,
  defineTable,
  defineWaterDepth,
  NOW,
} from "./field-builders";

const { progress, casing, holeDiameter, chiselling } = FIELD_KEYS;

export const PROGRESS_TABLE = defineTable({
  key: TABLE_KEYS.progress,
  label: "Progress",
  singularLabel: "Progress entry",
  agsGroup: "PTIM",
  fields: [
    defineDepth("Hole depth", "PTIM_DPTH"),
    defineLength(progress.casingDepth, "Casing depth", {
      default: CARRY_FORWARD,
      agsHeading: "PTIM_CAS",
    }),
    defineWaterDepth(progress.waterDepth, "PTIM_WAT"),
    defineField("datetime", progress.recordedAt, "Time", {
      required: true,
      default: NOW,
      agsHeading: "PTIM_DTIM",
    }),
    defineRemarks("PTIM_REM"),
  ],
});

export const CASING_TABLE = defineTable({
  key: TABLE_KEYS.casing,
  label: "Casing",
  singularLabel: "Casing",
  agsGroup: "CDIA",
  fields: [
    defineDepth("Cased to", "CDIA_DPTH"),
    defineField("int", casing.diameter, "Diameter", {
      required: true,
      unit: "mm",
      agsHeading: "CDIA_DIAM",
    }),
    defineRemarks("CDIA_REM"),
  ],
});

export const HOLE_DIAMETER_TABLE = defineTable({
  key: TABLE_KEYS.holeDiameter,
  label: "Hole diameter",
  singularLabel: "Hole diameter",
  agsGroup: "HDIA",
  fields: [
    defineDepth("Drilled to", "HDIA_DPTH"),
    defineField("int", holeDiameter.diameter, "Diameter", {
      required: true,
      unit: "mm",
      agsHeading: "HDIA_DIAM",
    }),
    defineRemarks("HDIA_REM"),
  ],
});

export const CHISELLING_TABLE = defineTable({
  key: TABLE_KEYS.chiselling,
  label: "Chiselling",
  singularLabel: "Chiselling",
  agsGroup: "CHIS",
  fields: [
    defineDepth("Top", "CHIS_FROM"),
    defineLength("base", "Base", { agsHeading: "CHIS_TO" }),
    defineField("int", chiselling.durationMinutes, "Duration", {
      unit: "min",
      agsHeading: "CHIS_TIME",
    }),
    defineField("datetime", chiselling.startedAt, "Start", { agsHeading: "CHIS_STAR" }),
    defineField("text", "tool", "Tool", { default: CARRY_FORWARD, agsHeading: "CHIS_TOOL" }),
    defineRemarks("CHIS_REM"),
  ],
});

export const FLUSH_TABLE = defineTable({
  key: TABLE_KEYS.flush,
  label: "Flush",
  singularLabel: "Flush",
  agsGroup: "FLSH",
  fields: [
    ...defineInterval("FLSH_TOP", "FLSH_BASE"),
    defineField("picklist", "type", "Type", {
      picklist: ["Water", "Air", "Air mist", "Polymer", "Foam", "Mud"],
      default: CARRY_FORWARD,
      agsHeading: "FLSH_TYPE",
    }),
    defineField("int", "minReturn", "Lowest return", { unit: "%", agsHeading: "FLSH_RETN" }),
    defineField("int", "maxReturn", "Highest return", { unit: "%", agsHeading: "FLSH_RETX" }),
    defineField("text", "colour", "Colour", { default: CARRY_FORWARD, agsHeading: "FLSH_COL" }),
    defineRemarks("FLSH_REM"),
  ],
});
