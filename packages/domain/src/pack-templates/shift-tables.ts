import { FIELD_KEYS, REMARKS_FIELD_KEY, TABLE_KEYS } from "../tables";
import { CARRY_FORWARD, defineField, defineRemarks, defineTable, NOW } from "./field-builders";

const { shifts, standingTime } = FIELD_KEYS;

export const SHIFTS_TABLE = defineTable({
  key: TABLE_KEYS.shifts,
  label: "Shifts",
  singularLabel: "Shift",
  fields: [
    defineField("datetime", shifts.startedAt, "Start", { required: true, default: NOW }),
    defineField("datetime", shifts.endedAt, "End"),
    defineField("text", shifts.rig, "Rig", { default: CARRY_FORWARD }),
    defineField("text", shifts.crew, "Crew", { default: CARRY_FORWARD }),
    defineField("picklist", shifts.weather, "Weather", {
      picklist: ["Fine", "Overcast", "Showers", "Heavy rain", "High wind", "Frost", "Snow"],
    }),
    defineField("text", shifts.materials, "Materials used"),
    defineField("text", REMARKS_FIELD_KEY, "Remarks"),
    defineField("signature", shifts.drillerSignature, "Driller’s signature"),
    defineField("signature", shifts.supervisorSignature, "Supervisor’s signature"),
  ],
});

export const STANDING_TIME_TABLE = defineTable({
  key: TABLE_KEYS.standingTime,
  label: "Standing time",
  singularLabel: "Standing time",
  agsGroup: "TREM",
  fields: [
    defineField("int", standingTime.durationMinutes, "Duration", {
      unit: "min",
      agsHeading: "TREM_DURN",
    }),
    defineField("picklist", standingTime.reason, "Reason", {
      picklist: [
        "Awaiting instruction",
        "Access",
        "Service clearance",
        "Weather",
        "Breakdown",
        "Moving rig",
        "Fetching water",
        "Other",
      ],
      agsHeading: "TREM_COMP",
    }),
    defineField("datetime", standingTime.startedAt, "Start", {
      required: true,
      default: NOW,
      agsHeading: "TREM_DTIM",
    }),
    defineRemarks("TREM_REM"),
  ],
});
