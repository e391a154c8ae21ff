import type { PackSummary } from "@rockhead/api-client";
import { formatCount } from "@rockhead/domain/numbers";

import { joinDetails } from "./details";

export function findPublishedVersion(pack: PackSummary): number | undefined {
  return pack.versions.find(({ status }) => status === "published")?.version;
}

export function isPackPublished(pack: PackSummary): boolean {
  return findPublishedVersion(pack) !== undefined;
}

/** "v2 · 3 projects · draft of v3" */
export function describePackStatus(pack: PackSummary): string {
  const version = findPublishedVersion(pack);
  if (version === undefined) return "Draft, not published yet";
  const projectCount = pack.versions.reduce((sum, summary) => sum + summary.projectCount, 0);
  const hasDraft = pack.versions.some(({ status }) => status === "draft");
  return joinDetails(
    `v${version}`,
    describeProjectCount(projectCount),
    hasDraft && `draft of v${version + 1}`,
  );
}

export function describeProjectCount(projectCount: number): string {
  return projectCount === 0 ? "no projects" : formatCount(projectCount, "project");
}
