import type { SqlValue } from "../../database";
import { queryStoredRows } from "../row-tables";
import type { StoredRecord } from "../row-types";
import type { StoreContext } from "../store-context";

export const DEPTH_ORDER = "top NULLS LAST, created_at, rowid";
export const HAS_DUPLICATE_BARCODE = `EXISTS (
  SELECT 1 FROM records AS other
  WHERE other.barcode = records.barcode AND other.id <> records.id
    AND +other.project_id = records.project_id AND NOT other.deleted)`;

/** Lists leave out deleted records. */
export interface RecordRepository {
  /** Also finds a deleted record. */
  findRecord(recordId: string): Promise<StoredRecord | null>;
  /** In depth order, ties in creation order. Without `tableKey` it covers every table. */
  listLocationRecords(locationId: string, tableKey?: string): Promise<StoredRecord[]>;
  /** The `limit` records that reached this device last, newest first. */
  listRecentRecords(projectId: string, tableKey: string, limit: number): Promise<StoredRecord[]>;
  /** The location's deleted samples. `barcodePrefix` lets the query use the barcode index. */
  listDeletedSamples(locationId: string, barcodePrefix: string): Promise<StoredRecord[]>;
  /** Matches the whole of `barcode` or of one of `previousBarcodes`, ignoring case. */
  listRecordsByBarcode(projectId: string, barcode: string): Promise<StoredRecord[]>;
  /** The location's records whose `barcode` another record of the project also has. */
  listDuplicateBarcodeRecords(locationId: string): Promise<StoredRecord[]>;
}

export function createRecordRepository({ database }: StoreContext): RecordRepository {
  function queryRecords(clauses: string, parameters: SqlValue[]): Promise<StoredRecord[]> {
    return queryStoredRows(database, "record", clauses, parameters);
  }

  return {
    findRecord: async (recordId) => (await queryRecords("WHERE id = ?", [recordId]))[0] ?? null,
    listLocationRecords: (locationId, tableKey) =>
      queryRecords(
        `WHERE location_id = ? ${tableKey ? "AND table_key = ?" : ""} AND NOT deleted
         ORDER BY ${DEPTH_ORDER}`,
        tableKey ? [locationId, tableKey] : [locationId],
      ),
    listRecentRecords: (projectId, tableKey, limit) =>
      queryRecords(
        "WHERE project_id = ? AND table_key = ? AND NOT deleted ORDER BY rowid DESC LIMIT ?",
        [projectId, tableKey, limit],
      ),
    listDeletedSamples: (locationId, barcodePrefix) =>
      queryRecords("WHERE barcode BETWEEN ? AND ? AND location_id = ? AND deleted", [
        barcodePrefix,
        `${barcodePrefix}\u007f`,
        locationId,
      ]),
    // The unary plus stops the query planner from scanning the project's index.
    listRecordsByBarcode: (projectId, barcode) =>
      queryRecords(
        `WHERE id IN (SELECT id FROM records WHERE barcode = ?
                      UNION ALL SELECT record_id FROM previous_barcodes WHERE barcode = ?)
           AND +project_id = ? AND NOT deleted
         ORDER BY created_at, rowid`,
        [barcode, barcode, projectId],
      ),
    listDuplicateBarcodeRecords: (locationId) =>
      queryRecords(`WHERE location_id = ? AND NOT deleted AND ${HAS_DUPLICATE_BARCODE}`, [
        locationId,
      ]),
  };
}
