import type { Project } from "@rockhead/api-client";

import { formatDayAndTime } from "./dates";
import { joinDetails } from "./details";

interface Edit {
  readonly userId: string;
  readonly editedAt: string;
}

export function getAuthorName({ participants }: Project, userId: string): string {
  return participants.find(({ id }) => id === userId)?.displayName ?? "A crew member";
}

/** "Dai Evans · Today 16:05" */
export function describeEdit(project: Project, { userId, editedAt }: Edit, now: Date): string {
  return joinDetails(getAuthorName(project, userId), formatDayAndTime(editedAt, now));
}
