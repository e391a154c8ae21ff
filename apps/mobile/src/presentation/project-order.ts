import type { Project } from "@rockhead/api-client";
import { compareDesc } from "date-fns/compareDesc";

export function sortNewestFirst(projects: readonly Project[]): Project[] {
  return [...projects].sort((left, right) => compareDesc(left.createdAt, right.createdAt));
}
