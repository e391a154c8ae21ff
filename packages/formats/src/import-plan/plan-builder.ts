import type { DataFlag } from "../project-data";
import type { ImportChange, ImportPlan, Outcome, SkippedRow } from "./import-plan";

type OutcomeCounts = Record<Outcome, number>;

/** Counts the rows and values of one group. */
export interface GroupCounter {
  countRows(outcome: Outcome, rowCount?: number): void;
  countValue(heading: string, outcome: Outcome): void;
  skipRow(row: SkippedRow): void;
}

export interface PlanBuilder {
  readonly changes: ImportChange[];
  readonly flags: DataFlag[];
  readonly differences: DataFlag[];
  /** The first call for a `name` adds the group to the preview and sets its `label`. */
  getCounter(name: string, label: string | null): GroupCounter;
  buildPlan(): ImportPlan;
}

interface GroupCounts {
  readonly label: string | null;
  readonly rowCounts: OutcomeCounts;
  readonly valueCountsByHeading: Map<string, OutcomeCounts>;
}

export function createPlanBuilder(): PlanBuilder {
  const changes: ImportChange[] = [];
  const flags: DataFlag[] = [];
  const differences: DataFlag[] = [];
  const skippedRows: SkippedRow[] = [];
  const countsByName = new Map<string, GroupCounts>();

  return {
    changes,
    flags,
    differences,
    getCounter(name, label) {
      const counts = countsByName.get(name) ?? {
        label,
        rowCounts: createOutcomeCounts(),
        valueCountsByHeading: new Map<string, OutcomeCounts>(),
      };
      countsByName.set(name, counts);
      return createCounter(counts, skippedRows);
    },
    buildPlan: () => ({
      changes,
      flags,
      differences,
      skippedRows: skippedRows.sort((left, right) => left.lineNumber - right.lineNumber),
      groups: [...countsByName].map(([name, { label, rowCounts, valueCountsByHeading }]) => ({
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

function createCounter(counts: GroupCounts, skippedRows: SkippedRow[]): GroupCounter {
  return {
    countRows(outcome, rowCount = 1) {
      counts.rowCounts[outcome] += rowCount;
    },
    countValue(heading, outcome) {
      const valueCounts = counts.valueCountsByHeading.get(heading) ?? createOutcomeCounts();
      valueCounts[outcome] += 1;
      counts.valueCountsByHeading.set(heading, valueCounts);
    },
    skipRow({ lineNumber, message }) {
      counts.rowCounts.skipped += 1;
      skippedRows.push({ lineNumber, message });
    },
  };
}

function createOutcomeCounts(): OutcomeCounts {
  return { added: 0, updated: 0, unchanged: 0, skipped: 0 };
}
