import { DISPATCH_FIELDS } from "../dispatch";
import { FIELD_KEYS, TABLE_KEYS } from "../tables";
import {
  CARRY_FORWARD,
  defineDepth,
  defineField,
  defineLength,
  definePicklist,
  defineRemarks,
  defineTable,
  NOW,
} from "./field-builders";

const { samples } = FIELD_KEYS;

const SAMPLE_TYPE_LABELS = {
  D: "Disturbed (D)",
  B: "Bulk (B)",
  ES: "Environmental (ES)",
  U100: "U100",
  UT100: "UT100",
  C: "Core (C)",
  W: "Water (W)",
  EW: "Environmental water (EW)",
};
const IS_DRIVEN_TUBE = 'type == "U100" or type == "UT100"';
const IS_DISPATCHED = `not isBlank(${samples.dispatchRef})`;

export const SAMPLES_TABLE = defineTable({
  key: TABLE_KEYS.samples,
  label: "Samples",
  singularLabel: "Sample",
  agsGroup: "SAMP",
  fields: [
    defineDepth("Top", "SAMP_TOP"),
    defineLength("base", "Base", { agsHeading: "SAMP_BASE" }),
    definePicklist(samples.type, "Type", SAMPLE_TYPE_LABELS, {
      required: true,
      default: CARRY_FORWARD,
      agsHeading: "SAMP_TYPE",
    }),
    defineField("text", samples.ref, "Ref", {
      required: true,
      default: { kind: "nextRef" },
      agsHeading: "SAMP_REF",
    }),
    defineField("picklist", samples.container, "Container", {
      picklist: ["Tub", "Bag", "Jar", "Vial", "Bottle", "Tube", "Liner", "Core box"],
      agsHeading: "SAMP_CONT",
    }),
    defineField("int", samples.containerCount, "Number of containers"),
    defineField("int", samples.blowCount, "Blows", {
      visibleWhen: IS_DRIVEN_TUBE,
      agsHeading: "SAMP_UBLO",
    }),
    defineField("int", "tubeRecovery", "Recovery", {
      unit: "%",
      visibleWhen: IS_DRIVEN_TUBE,
      agsHeading: "SAMP_RECV",
    }),
    defineField("datetime", samples.takenAt, "Taken", { default: NOW, agsHeading: "SAMP_DTIM" }),
    defineField("text", samples.sampler, "Sampled by", {
      default: { kind: "currentUser" },
      agsHeading: "SAMP_WHO",
    }),
    defineField("text", "description", "Description", { agsHeading: "SAMP_DESC" }),
    defineRemarks("SAMP_REM"),
    defineField("text", samples.sampleId, "Imported sample ID", {
      visibleWhen: `not isBlank(${samples.sampleId})`,
      agsHeading: "SAMP_ID",
    }),
    ...DISPATCH_FIELDS.map((field) => ({ ...field, visibleWhen: IS_DISPATCHED })),
  ],
});
