import { randomUUID } from "node:crypto";

import type { RowTable, State, StoredProject } from "./state";

/** Stores `row` with the next value of the project's cursor counter as its version. */
export function writeRow<Row extends { id: string }>(
  { project }: StoredProject,
  table: RowTable<Row>,
  row: Row,
): void {
  project.latestCursor += 1;
  table.set(row.id, { row, version: project.latestCursor });
}

/** Issues a new checkpoint and notifies the live connections. */
export function commitWrites(state: State, storedProject: StoredProject): void {
  storedProject.project.checkpoint = randomUUID();
  storedProject.checkpoints.add(storedProject.project.checkpoint);
  for (const listener of state.changeListeners) listener(storedProject);
}
