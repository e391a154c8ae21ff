import type { LogRecord, PackDefinition } from "@rockhead/api-client";
import type { RecordValues } from "@rockhead/domain/tables";
import type { ReasonsByRuleId, ValidationInput } from "@rockhead/domain/validation";

/** What a form is built from and checked against. */
export interface FormSource extends Omit<ValidationInput, "rules" | "values" | "movesNeighbors"> {
  readonly pack: PackDefinition;
  /** The project's latest records in `table`, newest first: the source of suggestions. */
  readonly recentRecords: readonly LogRecord[];
}

/** Everything that the form adds to the stored record. A draft is this, as JSON. */
export interface FormEntries {
  /** Exact values by field key: defaults, choices and fixes. An empty string clears the field. */
  readonly values: RecordValues;
  /** Typed text by input id. It takes precedence over `values`. */
  readonly texts: Readonly<Record<string, string>>;
  readonly reasons: ReasonsByRuleId;
  readonly movesNeighbors: boolean;
}

export interface FormContent {
  readonly source: FormSource;
  readonly entries: FormEntries;
}

export function createEntries(values: RecordValues): FormEntries {
  return { values, texts: {}, reasons: {}, movesNeighbors: false };
}
