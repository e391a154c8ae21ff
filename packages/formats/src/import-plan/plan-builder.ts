import type { DataFlag } from "../project-data";
import type { ImportChange, ImportPlan, Outcome, SkippedRow } from "./import-plan";

type Tally = Record<Outcome, number>;

/** Counts the rows and values of one group. */
export interface GroupCounter {
  countRows(outcome: Outcome, rowCount?: number): void;
  countValue(heading: string, outcome: Outcome): void;
  skipRow(row: SkippedRow): void;
}

export interface PlanBuilder {
  readonly changes: ImportChange[];
  readonly flags: DataFlag[];
  /** The first call for a `name` adds the group to the preview and sets its `label`. */
  getCounter(name: string, label: string | null): GroupCounter;
  buildPlan(): ImportPlan;
}

interface GroupTally {
  readonly label: string | null;
  readonly rowCounts: Tally;
  readonly valueCountsByHeading: Map<string, Tally>;
}

export function createPlanBuilder(): PlanBuilder {
  const changes: ImportChange[] = [];
  const flags: DataFlag[] = [];
  const skippedRows: SkippedRow[] = [];
  const talliesByName = new Map<string, GroupTally>();

  return {
    changes,
    flags,
    getCounter(name, label) {
      const tally = talliesByName.get(name) ?? {
        label,
        rowCounts: createTally(),
        valueCountsByHeading: new Map<string, Tally>(),
      };
      talliesByName.set(name, tally);
      return createCounter(tally, skippedRows);
    },
    buildPlan: () => ({
      changes,
      flags,
      skippedRows: skippedRows.sort((left, right) => left.lineNumber - right.lineNumber),
      groups: [...talliesByName].map(([name, { label, rowCounts, valueCountsByHeading }]) => ({
        name,
        label,
        rowCounts,
        headings: [...valueCountsByHeading].map(([heading, valueCounts]) => ({
          heading,
          valueCounts,
        })),
      })),
    }),
  };
}

function createCounter(tally: GroupTally, skippedRows: SkippedRow[]): GroupCounter {
  return {
    countRows(outcome, rowCount = 1) {
      tally.rowCounts[outcome] += rowCount;
    },
    countValue(heading, outcome) {
      const valueCounts = tally.valueCountsByHeading.get(heading) ?? createTally();
      valueCounts[outcome] += 1;
      tally.valueCountsByHeading.set(heading, valueCounts);
    },
    skipRow({ lineNumber, message }) {
      tally.rowCounts.skipped += 1;
      skippedRows.push({ lineNumber, message });
    },
  };
}

function createTally(): Tally {
  return { added: 0, updated: 0, unchanged: 0, skipped: 0 };
}
