import type { PackDefinition, Project } from "@rockhead/api-client";
import { formatCount } from "@rockhead/domain/numbers";
import {
  type Contribution,
  filterReviews,
  type IssueOutline,
  type LocationReview,
  REVIEW_ISSUE_KINDS,
  type ReviewFilters,
  type ReviewIssueKind,
} from "@rockhead/domain/review";
import { getTableVariants } from "@rockhead/domain/tables";
import type { BadgeProps } from "@rockhead/ui/badge";
import type { Option } from "@rockhead/ui/option-sheet";
import OctagonX from "lucide-react-native/icons/octagon-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import type { FilterMenu } from "../../components/filter-chips";
import { joinDetails } from "../../presentation/details";

export type ReviewFilterMenu = FilterMenu<"status" | "issueKind" | "userId">;

export const SEVERITY_ICONS = { critical: OctagonX, warning: TriangleAlert };

const ISSUE_WORDINGS: Record<ReviewIssueKind, { filterLabel: string; noun: string }> = {
  overlap: { filterLabel: "Overlaps", noun: "overlap" },
  duplicate: { filterLabel: "Duplicates", noun: "duplicate" },
  brokenRule: { filterLabel: "Broken rules", noun: "broken rule" },
  override: { filterLabel: "Overrides", noun: "override" },
  gap: { filterLabel: "Gaps", noun: "gap" },
  position: { filterLabel: "Positions", noun: "position to check" },
};

const STATUS_OPTIONS: Option[] = [
  { value: "unreviewed", label: "To review" },
  { value: "reviewed", label: "Reviewed" },
];

const ISSUE_OPTIONS: Option[] = [
  { value: "any", label: "Any flag" },
  ...REVIEW_ISSUE_KINDS.map((kind) => ({ value: kind, label: ISSUE_WORDINGS[kind].filterLabel })),
];

/** Offers the values that some location has, and the selected one so that its chip still shows it. */
export function buildFilterMenus(
  reviews: readonly LocationReview[],
  { participants }: Project,
  filters: ReviewFilters,
): ReviewFilterMenu[] {
  const menus: ReviewFilterMenu[] = [
    { key: "status", label: "Status", options: STATUS_OPTIONS },
    { key: "issueKind", label: "Flags", options: ISSUE_OPTIONS },
    {
      key: "userId",
      label: "Person",
      options: participants.map(({ id, displayName }) => ({ value: id, label: displayName })),
    },
  ];
  return menus.map((menu) => ({
    ...menu,
    options: menu.options.flatMap((option) => {
      const matchCount = filterReviews(reviews, { [menu.key]: option.value }).length;
      if (matchCount === 0 && option.value !== filters[menu.key]) return [];
      return { ...option, description: formatCount(matchCount, "location") };
    }),
  }));
}

/** One badge for each kind among `issues`: "2 overlaps". */
export function listIssueBadges(issues: readonly IssueOutline[]): BadgeProps[] {
  return REVIEW_ISSUE_KINDS.flatMap((kind) => {
    const kindIssues = issues.filter((issue) => issue.kind === kind);
    if (kindIssues.length === 0) return [];
    const tone = kindIssues.some(({ severity }) => severity === "critical")
      ? "critical"
      : "warning";
    return {
      label: formatCount(kindIssues.length, ISSUE_WORDINGS[kind].noun),
      tone,
      icon: SEVERITY_ICONS[tone],
    };
  });
}

/** "Samples (12) · Strata (5)". A table takes its label from the first of `packs` that has it. */
export function describeContribution(
  { tableCounts }: Contribution,
  packs: readonly PackDefinition[],
): string {
  return joinDetails(
    ...tableCounts.map(({ tableKey, recordCount }) => {
      const [table] = packs.flatMap((pack) => getTableVariants(pack, tableKey));
      return `${table?.label ?? "Other"}\u00a0(${recordCount})`;
    }),
  );
}
