import { createHash } from "node:crypto";

import type { LogRecord } from "@rockhead/api-client";
import type { Deletion } from "@rockhead/client-core/storage";

import type { TestDevice } from "../../support/device";

/** The seeded choices of one run, and its own account of what the users saved. */
export class SimulationState {
  readonly projectId: string;
  readonly savedValues = new Set<unknown>();
  /** The values that a user had on screen and chose to replace. */
  readonly replacedValues = new Set<unknown>();
  readonly openForms = new Map<TestDevice, LogRecord>();
  readonly lastDeletions = new Map<TestDevice, Deletion>();
  private readonly seed: number;
  private drawCount = 0;
  private nextValue = 1000;

  constructor(projectId: string, seed: number) {
    this.projectId = projectId;
    this.seed = seed;
  }

  /** An integer from 0 up to, but not including, `limit`. */
  drawInteger(limit: number): number {
    const hash = createHash("sha256").update(`${this.seed}/${this.drawCount++}`).digest();
    return hash.readUInt32BE() % limit;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(items.length)];
  }

  /** A number that no other save uses, so that it can be traced through the history. */
  createValue(replacedValue?: unknown): number {
    const value = this.nextValue++;
    this.savedValues.add(value);
    this.replacedValues.add(replacedValue);
    return value;
  }
}
