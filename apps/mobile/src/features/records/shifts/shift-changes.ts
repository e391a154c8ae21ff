import type { Location, Project } from "@rockhead/api-client";
import type { RowChange } from "@rockhead/client-core/storage";
import { createRecord, updateRecord } from "@rockhead/domain/records";
import { getTextValue, mergeValues, selectTableValues } from "@rockhead/domain/tables";
import { buildOverriddenWarnings } from "@rockhead/domain/validation";

import type { FormStore } from "../../../components/record-form/state/form-store";
import type { ShiftSection } from "./shift-form";

export interface SectionForm extends ShiftSection {
  /** The form of `askedFields`. */
  readonly form: FormStore;
}

interface SaveContext {
  readonly project: Project;
  readonly location: Location;
  readonly userId: string;
  readonly generateId: () => string;
}

/** The records of valid `sectionForms`, and the activation of a planned location. */
export function listShiftChanges(
  sectionForms: readonly SectionForm[],
  context: SaveContext,
): RowChange[] {
  const { location } = context;
  const [time] = sectionForms.flatMap(
    ({ form, timeKey }) => getTextValue(form.state.getState().evaluation.values, timeKey) ?? [],
  );
  if (time === undefined) throw new Error("No form of sectionForms has a value for its timeKey");

  const changes = sectionForms.map((sectionForm) => toRecordChange(sectionForm, time, context));
  if (location.status !== "planned") return changes;
  return [
    ...changes,
    { rowType: "location", before: location, after: { ...location, status: "active" } },
  ];
}

function toRecordChange(section: SectionForm, time: string, context: SaveContext): RowChange {
  const { table, storedRecord, askedFields, timeKey } = section;
  const { entries, evaluation } = section.form.state.getState();
  const input = {
    ...context,
    table,
    values: mergeValues(section.initialValues, {
      ...Object.fromEntries(askedFields.map(({ key }) => [key, undefined])),
      ...evaluation.values,
      ...selectTableValues(table, { [timeKey]: time }),
    }),
    overriddenWarnings: buildOverriddenWarnings(
      evaluation.findings,
      entries.reasons,
      storedRecord?.overriddenWarnings,
    ),
    // A daily record lists records by creation time, which must therefore be inside the shift.
    now: new Date(time),
  };
  const after = storedRecord
    ? updateRecord(storedRecord, input)
    : createRecord(context.generateId(), input);
  return { rowType: "record", before: storedRecord ?? null, after };
}
