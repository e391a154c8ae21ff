import type { Location, LogRecord } from "@rockhead/api-client";

import type { ProgressListener } from "../progress";
import type { DataFlag } from "../project-data";

/** What happens where a file and the project differ. Neither can be known to be the newer. */
export type DifferencePolicy = "keepProject" | "useFile";

export interface ImportOptions {
  /** Defaults to "keepProject". */
  readonly differencePolicy?: DifferencePolicy;
  readonly userId: string;
  readonly now: Date;
  readonly generateId: () => string;
  readonly onProgress?: ProgressListener;
}

/** What an import would do. Nothing is written until the caller saves `changes`. */
export interface ImportPlan {
  /** Locations come before their records. */
  readonly changes: readonly ImportChange[];
  /** Locations first, then in file order. A CSV file is one group. */
  readonly groups: readonly GroupPreview[];
  /** Why rows were not imported, in file order. */
  readonly skippedRows: readonly SkippedRow[];
  readonly flags: readonly DataFlag[];
  /** One per row that differs from the project. `changes` has them only under "useFile". */
  readonly differences: readonly DataFlag[];
}

export type ImportChange =
  | { readonly rowType: "location"; readonly before: Location | null; readonly after: Location }
  | { readonly rowType: "record"; readonly before: LogRecord | null; readonly after: LogRecord };

export type Outcome = "added" | "updated" | "unchanged" | "skipped";
export type OutcomeCounts = Readonly<Record<Outcome, number>>;

export interface GroupPreview {
  readonly name: string;
  /** "Locations", a table's label, or null if the pack has no table for the group. */
  readonly label: string | null;
  readonly rowCounts: OutcomeCounts;
  /** The headings that hold a value in a row that was not skipped. */
  readonly headings: readonly HeadingPreview[];
}

export interface HeadingPreview {
  readonly heading: string;
  readonly valueCounts: OutcomeCounts;
}

export interface SkippedRow {
  readonly lineNumber: number;
  /** Starts with the line number. */
  readonly message: string;
}
