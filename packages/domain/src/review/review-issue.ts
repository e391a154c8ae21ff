import type { LogRecord, Severity } from "@rockhead/api-client";

export const REVIEW_ISSUE_KINDS = [
  "overlap",
  "duplicate",
  "brokenRule",
  "override",
  "gap",
  "position",
] as const;

export type ReviewIssueKind = (typeof REVIEW_ISSUE_KINDS)[number];

/** What a list of locations counts and filters by. */
export interface IssueOutline {
  readonly kind: ReviewIssueKind;
  readonly severity: Severity;
}

export interface ReviewIssue extends IssueOutline {
  readonly message: string;
  /** The reason that was given for an override. */
  readonly reason?: string;
  /** Absent for an issue of the location itself. */
  readonly record?: LogRecord;
}
