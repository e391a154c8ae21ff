import type { LogRecord } from "@rockhead/api-client";

import { sortByDepth } from "../records";
import type { PackVersions } from "../tables";
import type { DepthUnit } from "../units";

export interface LogSource extends PackVersions {
  /** The records of one location, of any table. */
  readonly records: readonly LogRecord[];
  readonly depthUnit: DepthUnit;
}

/** The undeleted `records` of the table `tableKey`, in depth order. */
export function selectTableRecords(records: readonly LogRecord[], tableKey: string): LogRecord[] {
  return sortByDepth(records.filter((record) => record.tableKey === tableKey && !record.deleted));
}
