import { FIELD_KEYS, TABLE_KEYS } from "../tables";
import {
  CARRY_FORWARD,
  defineField,
  defineInterval,
  defineLength,
  definePicklist,
  defineRemarks,
  defineTable,
  NOW,
} from "./field-builders";

const { method, backfill, installation } = FIELD_KEYS;

/** Labels by AGS code. The same codes are used for location types. */
export const METHOD_LABELS = {
  CP: "Cable percussion",
  TP: "Trial pit",
  RC: "Rotary coring",
  RO: "Rotary open hole",
  WLS: "Windowless sampling",
  IP: "Inspection pit",
  HA: "Hand auger",
  SNC: "Sonic drilling",
};
const BACKFILL_LABELS = {
  901: "Sand",
  902: "Gravel",
  903: "Bentonite",
  904: "Grout",
  905: "Arisings",
  906: "Concrete",
  907: "Asphalt",
};
const PIPE_TYPE_LABELS = { PLAIN: "Plain", SLOTTED: "Slotted" };
const IS_PIT = 'type == "TP" or type == "IP"';

export const METHOD_TABLE = defineTable({
  key: TABLE_KEYS.method,
  label: "Method",
  singularLabel: "Method",
  agsGroup: "HDPH",
  fields: [
    ...defineInterval("HDPH_TOP", "HDPH_BASE"),
    definePicklist(method.type, "Method", METHOD_LABELS, {
      required: true,
      agsHeading: "HDPH_TYPE",
    }),
    defineField("text", method.rig, "Rig or plant", {
      default: CARRY_FORWARD,
      agsHeading: "HDPH_EXC",
    }),
    defineField("text", method.crew, "Crew", { default: CARRY_FORWARD, agsHeading: "HDPH_CREW" }),
    defineLength("pitLength", "Pit length", { visibleWhen: IS_PIT, agsHeading: "HDPH_DIML" }),
    defineLength("pitWidth", "Pit width", { visibleWhen: IS_PIT, agsHeading: "HDPH_DIMW" }),
    defineField("picklist", "stability", "Stability", {
      picklist: ["Stable", "Spalling", "Unstable", "Collapsed"],
      visibleWhen: IS_PIT,
      agsHeading: "HDPH_STAB",
    }),
    defineField("text", "shoring", "Shoring", { visibleWhen: IS_PIT, agsHeading: "HDPH_SHOR" }),
    defineField("datetime", method.startedAt, "Start", { agsHeading: "HDPH_STAR" }),
    defineField("datetime", method.endedAt, "End", { agsHeading: "HDPH_ENDD" }),
    defineField("text", method.logger, "Logged by", {
      default: { kind: "currentUser" },
      agsHeading: "HDPH_LOG",
    }),
    defineRemarks("HDPH_REM"),
  ],
});

export const BACKFILL_TABLE = defineTable({
  key: TABLE_KEYS.backfill,
  label: "Backfill",
  singularLabel: "Backfill",
  agsGroup: "BKFL",
  forbidsOverlap: true,
  fields: [
    ...defineInterval("BKFL_TOP", "BKFL_BASE"),
    definePicklist(backfill.legendCode, "Material", BACKFILL_LABELS, { agsHeading: "BKFL_LEG" }),
    defineField("text", backfill.description, "Description", { agsHeading: "BKFL_DESC" }),
    defineField("date", "backfilledOn", "Date", { default: NOW, agsHeading: "BKFL_DATE" }),
    defineRemarks("BKFL_REM"),
  ],
});

export const INSTALLATION_TABLE = defineTable({
  key: TABLE_KEYS.installation,
  label: "Installation",
  singularLabel: "Pipe section",
  agsGroup: "PIPE",
  fields: [
    ...defineInterval("PIPE_TOP", "PIPE_BASE"),
    definePicklist(installation.type, "Type", PIPE_TYPE_LABELS, { agsHeading: "PIPE_TYPE" }),
    defineField("int", installation.diameter, "Diameter", {
      unit: "mm",
      default: CARRY_FORWARD,
      agsHeading: "PIPE_DIAM",
    }),
    defineField("text", installation.pipeRef, "Pipe", {
      default: { kind: "constant", value: "Pipe 1" },
      agsHeading: "PIPE_REF",
    }),
    defineField("text", installation.material, "Material", {
      default: CARRY_FORWARD,
      agsHeading: "PIPE_CONS",
    }),
    defineRemarks("PIPE_REM"),
  ],
});
