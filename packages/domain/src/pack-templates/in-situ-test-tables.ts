import { FIELD_KEYS, TABLE_KEYS } from "../tables";
import {
  CARRY_FORWARD,
  defineDepth,
  defineField,
  defineLength,
  definePicklist,
  defineRemarks,
  defineTable,
  defineWaterDepth,
  NOW,
} from "./field-builders";

const { spt, handVane, pid, samples } = FIELD_KEYS;

const SPT_TYPE_LABELS = { S: "Spoon", C: "Cone" };

export const SPT_TABLE = defineTable({
  key: TABLE_KEYS.spt,
  label: "SPT",
  singularLabel: "SPT",
  agsGroup: "ISPT",
  fields: [
    defineDepth("Top", "ISPT_TOP"),
    definePicklist(spt.type, "Type", SPT_TYPE_LABELS, {
      default: { kind: "constant", value: "S" },
      agsHeading: "ISPT_TYPE",
    }),
    defineField("spt", spt.spt, "Blows", { required: true }),
    defineLength(spt.casingDepth, "Casing depth", { agsHeading: "ISPT_CAS" }),
    defineWaterDepth(spt.waterDepth, "ISPT_WAT"),
    defineField("text", "hammer", "Hammer", { default: CARRY_FORWARD, agsHeading: "ISPT_HAM" }),
    defineField("int", "energyRatio", "Energy ratio", {
      unit: "%",
      default: CARRY_FORWARD,
      agsHeading: "ISPT_ERAT",
    }),
    defineRemarks("ISPT_REM"),
  ],
  linkedRecordTemplates: [
    {
      tableKey: TABLE_KEYS.samples,
      offeredWhen: `${spt.type} == "S"`,
      values: { top: "top", base: "top + 0.45", [samples.type]: '"D"' },
    },
  ],
});

export const HAND_VANE_TABLE = defineTable({
  key: TABLE_KEYS.handVane,
  label: "Hand vane",
  singularLabel: "Vane test",
  agsGroup: "IVAN",
  fields: [
    defineDepth("Depth", "IVAN_DPTH"),
    defineField("reading", handVane.peakStrength, "Peak", { unit: "kPa", agsHeading: "IVAN_IVAN" }),
    defineField("reading", handVane.residualStrength, "Residual", {
      unit: "kPa",
      agsHeading: "IVAN_IVAR",
    }),
    defineField("text", "ref", "Ref", { default: { kind: "nextRef" }, agsHeading: "IVAN_TESN" }),
    defineField("date", "testedOn", "Date", { default: NOW, agsHeading: "IVAN_DATE" }),
    defineRemarks("IVAN_REM"),
  ],
});

export const PID_TABLE = defineTable({
  key: TABLE_KEYS.pid,
  label: "PID",
  singularLabel: "PID reading",
  agsGroup: "IPID",
  fields: [
    defineDepth("Depth", "IPID_DPTH"),
    defineField("reading", pid.concentration, "Reading", { unit: "ppmv", agsHeading: "IPID_RES" }),
    defineField("text", "ref", "Ref", { default: { kind: "nextRef" }, agsHeading: "IPID_TESN" }),
    defineField("date", "testedOn", "Date", { default: NOW, agsHeading: "IPID_DATE" }),
    defineRemarks("IPID_REM"),
  ],
});
