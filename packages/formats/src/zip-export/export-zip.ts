import type { Photo, TableDef } from "@rockhead/api-client";
import { groupBy } from "@rockhead/domain/collections";
import { sortByDepth } from "@rockhead/domain/records";

import { createUniqueNameAllocator, toSafeFileName } from "../file-names";
import { createFailure, type Result } from "../input";
import { forEachWithProgress, type ProgressListener, scaleProgress } from "../progress";
import {
  createLocationFlag,
  type DataFlag,
  groupLiveRecordsByLocationId,
  indexPacks,
  listLiveLocations,
  mergeTables,
  type ProjectData,
  resolveRecordValues,
} from "../project-data";
import {
  buildRecordColumns,
  LOCATION_COLUMNS,
  PHOTO_COLUMNS,
  type RecordEntry,
} from "./csv-columns";
import { listPhotoEntries, type PhotoEntry } from "./photo-entries";
import { createCsvEncoders } from "./write-csv";
import { createZipWriter, type WriteChunk, type ZipWriter } from "./zip-writer";

export interface ZipExportOptions<Row extends Photo> {
  readonly photos: readonly Row[];
  /** Resolves to null if the image is not on this device and cannot be downloaded. */
  readonly readPhoto: (photo: Row) => Promise<Uint8Array | null>;
  /** Appends to the output file. Each call is awaited before the next. */
  readonly writeChunk: WriteChunk;
  readonly onProgress?: ProgressListener;
}

export interface ZipExport {
  readonly photoCount: number;
  /** One per photo whose image was unavailable. */
  readonly flags: readonly DataFlag[];
}

/** Streams a ZIP of one CSV per table and the photos. After a failure, discard the output. */
export async function exportZip<Row extends Photo>(
  data: ProjectData,
  options: ZipExportOptions<Row>,
): Promise<Result<ZipExport>> {
  const zip = createZipWriter(options.writeChunk);
  const tables = mergeTables(data);
  const photoEntries = listPhotoEntries(data, tables, options.photos);
  const tableShare = photoEntries.length > 0 ? 0.2 : 1;

  await addTables(zip, data, tables, scaleProgress(options.onProgress, 0, tableShare));
  const onProgress = scaleProgress(options.onProgress, tableShare, 1);
  const result = await addPhotos(zip, photoEntries, { ...options, onProgress });
  await zip.close();
  return result;
}

async function addTables(
  zip: ZipWriter,
  data: ProjectData,
  tables: readonly TableDef[],
  onProgress: ProgressListener,
): Promise<void> {
  const entries = await listRecordEntries(data, scaleProgress(onProgress, 0, 0.2));
  const entriesByTableKey = groupBy(entries, ({ record }) => record.tableKey);
  const allocateName = createUniqueNameAllocator();
  const locationEncoders = createCsvEncoders(LOCATION_COLUMNS, listLiveLocations(data));
  await zip.addCompressedFile(`${allocateName("Locations")}.csv`, locationEncoders);

  const addTable = async (table: TableDef): Promise<void> => {
    const tableEntries = entriesByTableKey.get(table.key);
    if (!tableEntries) return;
    const path = `${allocateName(toSafeFileName(table.label))}.csv`;
    await zip.addCompressedFile(path, createCsvEncoders(buildRecordColumns(table), tableEntries));
  };
  await forEachWithProgress(tables, addTable, scaleProgress(onProgress, 0.2, 1));
}

async function listRecordEntries(
  data: ProjectData,
  onProgress: ProgressListener,
): Promise<RecordEntry[]> {
  const packs = indexPacks(data);
  const recordsByLocationId = groupLiveRecordsByLocationId(data);
  const entries: RecordEntry[] = [];
  await forEachWithProgress(
    listLiveLocations(data),
    (location) => {
      for (const record of sortByDepth(recordsByLocationId.get(location.id) ?? [])) {
        entries.push({ location, record, values: resolveRecordValues(packs, record) });
      }
    },
    onProgress,
  );
  return entries;
}

async function addPhotos<Row extends Photo>(
  zip: ZipWriter,
  entries: readonly PhotoEntry<Row>[],
  { readPhoto, onProgress }: ZipExportOptions<Row>,
): Promise<Result<ZipExport>> {
  const indexRows: PhotoEntry[] = [];
  const flags: DataFlag[] = [];
  let isFull = false;
  const addPhoto = async (entry: PhotoEntry<Row>): Promise<void> => {
    const bytes = isFull ? null : await readPhoto(entry.photo);
    indexRows.push(bytes ? entry : { ...entry, path: "" });
    if (!bytes) flags.push(flagMissingPhoto(entry));
    else if (zip.hasCapacity(bytes.length)) await zip.addStoredFile(entry.path, bytes);
    else isFull = true;
  };
  await forEachWithProgress(entries, addPhoto, onProgress);

  if (isFull) {
    return createFailure("One ZIP holds up to 4 GB and 65,000 photos. Choose fewer locations.");
  }
  if (indexRows.length > 0) {
    await zip.addCompressedFile("Photos/Photos.csv", createCsvEncoders(PHOTO_COLUMNS, indexRows));
  }
  return { ok: true, photoCount: entries.length - flags.length, flags };
}

function flagMissingPhoto({ location, record, subject }: PhotoEntry): DataFlag {
  const message = `${subject}: A photo is not on this device, so it was left out.`;
  return { ...createLocationFlag(location, message), recordId: record?.id ?? null };
}
