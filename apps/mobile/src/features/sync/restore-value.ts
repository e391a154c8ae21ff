import type { Conflict } from "@rockhead/api-client";
import type { LocalStore } from "@rockhead/client-core/storage";
import { assignBarcode } from "@rockhead/domain/records";
import { FIELD_KEYS, TABLE_KEYS, VALUES_PATH_PREFIX } from "@rockhead/domain/tables";

import { readRowSubject } from "../../queries/row-subject";

const BARCODE_SOURCE_PATHS = ["locId", "locationId", VALUES_PATH_PREFIX + FIELD_KEYS.samples.ref];

/** Restores the losing side of `conflict`, and rebuilds the barcodes that derive from it. */
export async function restoreValue(store: LocalStore, conflict: Conflict): Promise<void> {
  await store.conflicts.restoreLosingValue(conflict.id);
  if (BARCODE_SOURCE_PATHS.some((path) => path in conflict.loser.fields))
    await reassignBarcodes(store, conflict);
}

async function reassignBarcodes(store: LocalStore, { rowType, rowId }: Conflict): Promise<void> {
  const subject = await readRowSubject(store, rowType, rowId);
  if (!subject?.location) return;
  const { project, location, record } = subject;
  const records = record
    ? [record]
    : await store.records.listLocationRecords(location.id, TABLE_KEYS.samples);
  await store.saveChanges(
    records.map((before) => ({
      rowType: "record",
      before,
      after: assignBarcode(before, project.code, location.locId),
    })),
  );
}
