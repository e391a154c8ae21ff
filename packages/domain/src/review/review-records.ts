import type { LogRecord } from "@rockhead/api-client";

import { findRecordTable, getRecordPack, type PackVersions } from "../tables";
import { formatDepthRange } from "../units";
import { findGaps, findOverlaps, validateRecord, type ValidationInput } from "../validation";
import { type Contribution, listContributions } from "./contributions";
import type { IssueOutline, ReviewIssue } from "./review-issue";

export interface RecordsReviewInput
  extends PackVersions, Pick<ValidationInput, "location" | "projectCode" | "depthUnit"> {
  /** The undeleted records of `location`. */
  readonly records: readonly LogRecord[];
}

export interface RecordsReview<Issue = ReviewIssue> {
  readonly recordCount: number;
  readonly contributions: readonly Contribution[];
  readonly issues: readonly Issue[];
}

/** Small enough to store for every location, and the same in metres and feet. */
export type RecordsOutline = RecordsReview<IssueOutline>;

/** The part of a location's review that depends on no other location. */
export function reviewRecords(input: RecordsReviewInput): RecordsReview {
  const { records } = input;
  return {
    recordCount: records.length,
    contributions: listContributions(records),
    issues: [
      ...listOverlapIssues(input),
      ...records.flatMap((record) => listBrokenRuleIssues(record, input)),
      ...records.flatMap(listOverrideIssues),
      ...listGapIssues(input),
    ],
  };
}

export function outlineRecordsReview(review: RecordsReview): RecordsOutline {
  return { ...review, issues: review.issues.map(({ kind, severity }) => ({ kind, severity })) };
}

function listOverlapIssues({ records, pack, depthUnit }: RecordsReviewInput): ReviewIssue[] {
  return findOverlaps(records, pack).map(({ upperRecord, lowerRecord }) => ({
    kind: "overlap",
    severity: "critical",
    message: `Overlaps the one at ${formatDepthRange(upperRecord.top, upperRecord.base, depthUnit)}.`,
    record: lowerRecord,
  }));
}

/** An import, or a merge of two valid edits, can leave a record that the form would have refused. */
function listBrokenRuleIssues(record: LogRecord, input: RecordsReviewInput): ReviewIssue[] {
  const { location, projectCode, depthUnit } = input;
  const { rules } = getRecordPack(input, record);
  const table = findRecordTable(input, record);
  if (!table) return [];
  // `records` is empty because overlaps and duplicates are issues of their own kinds.
  return validateRecord({
    table,
    rules,
    values: record.values,
    storedRecord: record,
    records: [],
    location,
    projectCode,
    depthUnit,
  })
    .filter(
      ({ ruleId }) => !record.overriddenWarnings.some((override) => override.ruleId === ruleId),
    )
    .map(({ severity, message }) => ({ kind: "brokenRule", severity, message, record }));
}

function listOverrideIssues(record: LogRecord): ReviewIssue[] {
  return record.overriddenWarnings.map(({ message, reason }) => ({
    kind: "override",
    severity: "warning",
    message,
    reason,
    record,
  }));
}

function listGapIssues({ records, depthUnit }: RecordsReviewInput): ReviewIssue[] {
  return findGaps(records).map(({ top, base, lowerRecord }) => ({
    kind: "gap",
    severity: "warning",
    message: `No stratum covers ${formatDepthRange(top, base, depthUnit)}.`,
    record: lowerRecord,
  }));
}
