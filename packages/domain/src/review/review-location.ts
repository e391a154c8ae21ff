import type { Location, LogRecord } from "@rockhead/api-client";

import { hasCoordinates } from "../locations";
import type { IssueOutline, ReviewIssue } from "./review-issue";
import type { RecordsReview } from "./review-records";

export interface LocationReviewInput<Issue = IssueOutline> {
  readonly location: Location;
  readonly recordsReview: RecordsReview<Issue>;
  /** The location's samples whose barcode another sample of the project also has. */
  readonly duplicateSamples: readonly LogRecord[];
  readonly hasDuplicateLocId: boolean;
  readonly hasPositionConflict: boolean;
  /** An unsent edit follows the review mark. The server clears the mark when that edit arrives. */
  readonly hasUnreviewedEdit: boolean;
}

/** `issues` lists the critical ones first. */
export interface LocationReview<Issue = IssueOutline> extends RecordsReview<Issue> {
  readonly location: Location;
  readonly isReviewed: boolean;
}

export function reviewLocation<Issue extends IssueOutline>(
  input: LocationReviewInput<Issue>,
): LocationReview<Issue | ReviewIssue> {
  const { location, recordsReview } = input;
  const issues = [
    ...listDuplicateIssues(input),
    ...recordsReview.issues,
    ...listPositionIssues(input),
  ];
  return {
    ...recordsReview,
    location,
    isReviewed: location.reviewedAt !== null && !input.hasUnreviewedEdit,
    issues: [
      ...issues.filter(({ severity }) => severity === "critical"),
      ...issues.filter(({ severity }) => severity === "warning"),
    ],
  };
}

function listDuplicateIssues({
  location,
  hasDuplicateLocId,
  duplicateSamples,
}: LocationReviewInput): ReviewIssue[] {
  const issue = { kind: "duplicate", severity: "critical" } as const;
  return [
    ...(hasDuplicateLocId
      ? [{ ...issue, message: `Another location is also called ${location.locId}.` }]
      : []),
    ...duplicateSamples.map((record) => ({
      ...issue,
      message: `Another sample also has the barcode ${record.barcode}.`,
      record,
    })),
  ];
}

function listPositionIssues(input: LocationReviewInput): ReviewIssue[] {
  const message = describePositionProblem(input);
  return message === null ? [] : [{ kind: "position", severity: "warning", message }];
}

function describePositionProblem({
  location,
  recordsReview,
  hasPositionConflict,
}: LocationReviewInput): string | null {
  if (hasPositionConflict) return "Two positions are waiting for a choice.";
  if (location.status === "planned" && recordsReview.recordCount === 0) return null;
  if (!hasCoordinates(location)) return "No position has been recorded.";
  return location.positionSource === "planned" ? "The position is still the planned one." : null;
}
