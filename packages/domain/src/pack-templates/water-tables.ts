import { FIELD_KEYS, TABLE_KEYS } from "../tables";
import {
  CARRY_FORWARD,
  defineDepth,
  defineField,
  defineLength,
  defineRemarks,
  defineTable,
  NOW,
} from "./field-builders";

const { waterStrikes, waterReadings } = FIELD_KEYS;

export const WATER_STRIKES_TABLE = defineTable({
  key: TABLE_KEYS.waterStrikes,
  label: "Water strikes",
  singularLabel: "Water strike",
  agsGroup: "WSTG",
  fields: [
    defineDepth("Depth", "WSTG_DPTH"),
    defineLength(waterStrikes.casingDepth, "Casing depth", { agsHeading: "WSTG_CAS" }),
    defineLength(waterStrikes.sealedDepth, "Sealed at", { agsHeading: "WSTG_SEAL" }),
    defineField("datetime", waterStrikes.struckAt, "Struck", {
      default: NOW,
      agsHeading: "WSTG_DTIM",
    }),
    defineRemarks("WSTG_REM"),
  ],
});

export const WATER_READINGS_TABLE = defineTable({
  key: TABLE_KEYS.waterReadings,
  label: "Water readings",
  singularLabel: "Water reading",
  agsGroup: "WSTD",
  fields: [
    { ...defineDepth("Strike depth", "WSTG_DPTH"), default: CARRY_FORWARD },
    defineField("int", waterReadings.elapsedMinutes, "After", {
      required: true,
      unit: "min",
      agsHeading: "WSTD_NMIN",
    }),
    defineLength(waterReadings.waterDepth, "Water depth", { agsHeading: "WSTD_POST" }),
    defineRemarks("WSTD_REM"),
  ],
});
