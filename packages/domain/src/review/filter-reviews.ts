import { normalizeLocId } from "../locations";
import type { ReviewIssueKind } from "./review-issue";
import type { LocationReview } from "./review-location";

/** An absent filter matches every location. */
export interface ReviewFilters {
  readonly status?: "reviewed" | "unreviewed";
  readonly issueKind?: ReviewIssueKind | "any";
  readonly userId?: string;
  readonly searchText?: string;
}

export function filterReviews(
  reviews: readonly LocationReview[],
  { status, issueKind, userId, searchText = "" }: ReviewFilters,
): LocationReview[] {
  const searchKey = normalizeLocId(searchText);
  return reviews.filter(
    ({ location, isReviewed, issues, contributions }) =>
      (!status || isReviewed === (status === "reviewed")) &&
      (!issueKind || issues.some(({ kind }) => issueKind === "any" || kind === issueKind)) &&
      (!userId || contributions.some((contribution) => contribution.userId === userId)) &&
      (!searchKey || normalizeLocId(location.locId).includes(searchKey)),
  );
}

/** A sorted copy: the location with the latest saved record first, and those without records last. */
export function sortByLatestRecord(reviews: readonly LocationReview[]): LocationReview[] {
  return reviews
    .map((review) => ({
      review,
      editedAtMs: new Date(review.contributions[0]?.editedAt ?? 0).getTime(),
    }))
    .sort((left, right) => right.editedAtMs - left.editedAtMs)
    .map(({ review }) => review);
}
