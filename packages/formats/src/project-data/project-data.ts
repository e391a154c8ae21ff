import type { Location, LogRecord, PackDefinition, Project, TableDef } from "@rockhead/api-client";
import { groupBy } from "@rockhead/domain/collections";
import { calculateValues } from "@rockhead/domain/records";
import {
  findRecordTable,
  getSingularLabel,
  type PackVersions,
  type RecordValues,
} from "@rockhead/domain/tables";
import { formatDepthRange } from "@rockhead/domain/units";

export type VersionedPack = PackDefinition & { readonly version: number };

/** The rows that an export writes or an import is compared with. Deleted rows are ignored. */
export interface ProjectData {
  readonly project: Project;
  /** The project's pack version and every version that a record refers to. */
  readonly packs: readonly VersionedPack[];
  /** An export covers these locations, in this order, and ignores the rows of any other. */
  readonly locations: readonly Location[];
  readonly records: readonly LogRecord[];
}

/** Data that breaks a rule and was exported or imported all the same. */
export interface DataFlag {
  readonly locationId: string;
  readonly locId: string;
  /** Null if the flag is about the location itself. */
  readonly recordId: string | null;
  readonly message: string;
}

export function findPinnedPack({ project, packs }: ProjectData): VersionedPack | undefined {
  return packs.find((pack) => pack.version === project.packVersion);
}

export function indexPacks(data: ProjectData): PackVersions {
  const pack = findPinnedPack(data);
  if (!pack) throw new Error(`data.packs lacks project.packVersion ${data.project.packVersion}`);
  return { pack, packsByVersion: new Map(data.packs.map((entry) => [entry.version, entry])) };
}

/** The stored values of `record` plus the calculated ones. */
export function resolveRecordValues(packs: PackVersions, record: LogRecord): RecordValues {
  const table = findRecordTable(packs, record);
  return table ? calculateValues(table, record.values) : record.values;
}

export function listLiveLocations({ locations }: ProjectData): Location[] {
  return locations.filter((location) => !location.deleted);
}

export function groupLiveRecordsByLocationId({ records }: ProjectData): Map<string, LogRecord[]> {
  return groupBy(
    records.filter((record) => !record.deleted),
    (record) => record.locationId,
  );
}

export function createLocationFlag(location: Location, message: string): DataFlag {
  return { locationId: location.id, locId: location.locId, recordId: null, message };
}

/** The message names the record first: "Stratum at 0.00 – 1.20 m: …". */
export function createRecordFlag(
  location: Location,
  record: LogRecord,
  table: TableDef,
  message: string,
): DataFlag {
  const depthRange = formatDepthRange(record.top, record.base, "m");
  const title = getSingularLabel(table) + (depthRange && ` at ${depthRange}`);
  return { ...createLocationFlag(location, `${title}: ${message}`), recordId: record.id };
}
