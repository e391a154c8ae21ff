import type { Location, LogRecord, Photo, TableDef } from "@rockhead/api-client";
import { groupBy } from "@rockhead/domain/collections";
import { FIELD_KEYS, getSingularLabel, getTextValue, TABLE_KEYS } from "@rockhead/domain/tables";
import { formatDepthRange } from "@rockhead/domain/units";

import { createUniqueNameAllocator, toSafeFileName } from "../file-names";
import { groupLiveRecordsByLocationId, listLiveLocations, type ProjectData } from "../project-data";

export interface PhotoEntry<Row extends Photo = Photo> {
  readonly photo: Row;
  readonly location: Location;
  /** Null for a photo of the location itself. */
  readonly record: LogRecord | null;
  /** "Location", "Core run" or "Sample S3". */
  readonly subject: string;
  /** "Photos/BH1/BH1 2.00-3.50m Core run.jpg" */
  readonly path: string;
}

/** The undeleted `photos` of the locations in `data` and of their records, each at a unique path. */
export function listPhotoEntries<Row extends Photo>(
  data: ProjectData,
  tables: readonly TableDef[],
  photos: readonly Row[],
): PhotoEntry<Row>[] {
  const livePhotos = photos.filter((photo) => !photo.deleted);
  const photosByParentId = groupBy(livePhotos, (photo) => photo.parentId);
  const recordsByLocationId = groupLiveRecordsByLocationId(data);
  const allocatePath = createUniqueNameAllocator();

  return listLiveLocations(data).flatMap((location) => {
    const directory = allocatePath(`Photos/${toSafeFileName(location.locId)}`);
    const createEntry = (photo: Row, record: LogRecord | null): PhotoEntry<Row> => {
      const subject = record ? describeRecord(record, tables) : "Location";
      const depths = record && formatDepthRange(record.top, record.base, "m").replace(/ /g, "");
      const name = toSafeFileName([location.locId, depths, subject].filter(Boolean).join(" "));
      const path = `${allocatePath(`${directory}/${name}`)}.jpg`;
      return { photo, location, record, subject, path };
    };
    return [null, ...(recordsByLocationId.get(location.id) ?? [])].flatMap((record) => {
      const parentPhotos = photosByParentId.get((record ?? location).id) ?? [];
      return parentPhotos.map((photo) => createEntry(photo, record));
    });
  });
}

function describeRecord({ tableKey, values }: LogRecord, tables: readonly TableDef[]): string {
  const table = tables.find(({ key }) => key === tableKey);
  const ref = tableKey === TABLE_KEYS.samples && getTextValue(values, FIELD_KEYS.samples.ref);
  return [table && getSingularLabel(table), ref].filter(Boolean).join(" ");
}
