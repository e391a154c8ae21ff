import type { Project } from "@rockhead/api-client";
import { groupBy } from "@rockhead/domain/collections";
import { toDateValue } from "@rockhead/domain/records";

import { type AgsGroup, writeAgs } from "../ags";
import { createCells } from "../ags-mapping/cell-values";
import { parseColumns } from "../ags-mapping/dictionary";
import { PARENT_BY_GROUP } from "../ags-mapping/dictionary-headings";
import { buildGroupMappings } from "../ags-mapping/group-mappings";
import { forEachWithProgress, type ProgressListener, scaleProgress } from "../progress";
import {
  type DataFlag,
  groupLiveRecordsByLocationId,
  indexPacks,
  listLiveLocations,
  mergeTables,
  type ProjectData,
} from "../project-data";
import { buildDeclarationGroups, CODE_SEPARATOR } from "./declaration-groups";
import { type DraftGroup, fitColumns, formatGroup } from "./draft-group";
import { buildLocationGroup } from "./location-group";
import { appendRecordRows, type RecordGroup } from "./record-rows";
import { checkLocations, checkRecordGroup } from "./rule-checks";

export interface AgsExportOptions {
  /** The person or company that issues the file. */
  readonly producer: string;
  readonly now: Date;
  readonly onProgress?: ProgressListener;
}

export interface AgsExport {
  readonly bytes: Uint8Array;
  /** Rows that are in the file and that an AGS checker will report. */
  readonly flags: readonly DataFlag[];
}

const NOT_STATED = "Not stated";

/** Writes the locations of `data` and their records as an AGS 4.1.1 file. */
export async function exportAgs(data: ProjectData, options: AgsExportOptions): Promise<AgsExport> {
  const { onProgress } = options;
  const recordGroups = await buildRecordGroups(data, scaleProgress(onProgress, 0, 0.5));
  const recordFlags = await checkRecordGroups(recordGroups, scaleProgress(onProgress, 0.5, 0.6));
  const drafts = [
    buildProjectGroup(data.project),
    buildTransmissionGroup(data, options),
    buildLocationGroup(data, recordGroups),
    ...recordGroups.map((group) => ({ ...group, rows: group.recordRows.map((row) => row.cells) })),
  ];
  const groups = await completeGroups(drafts, scaleProgress(onProgress, 0.6, 0.9));
  return {
    bytes: await writeAgs(groups, scaleProgress(onProgress, 0.9, 1)),
    flags: [...checkLocations(listLiveLocations(data)), ...recordFlags],
  };
}

async function buildRecordGroups(
  data: ProjectData,
  onProgress: ProgressListener,
): Promise<RecordGroup[]> {
  const mappings = buildGroupMappings(mergeTables(data));
  const groups = mappings.map((mapping): RecordGroup => ({ ...mapping, recordRows: [] }));
  const packs = indexPacks(data);
  const recordsByLocationId = groupLiveRecordsByLocationId(data);
  await forEachWithProgress(
    listLiveLocations(data),
    (location) => {
      const records = recordsByLocationId.get(location.id) ?? [];
      const recordsByTableKey = groupBy(records, (record) => record.tableKey);
      for (const group of groups) appendRecordRows(group, packs, location, recordsByTableKey);
    },
    onProgress,
  );
  return groups;
}

async function checkRecordGroups(
  groups: readonly RecordGroup[],
  onProgress: ProgressListener,
): Promise<DataFlag[]> {
  const flagsByGroup: DataFlag[][] = [];
  const checkGroup = (group: RecordGroup): void => {
    const parent = groups.find(({ name }) => name === group.parentName);
    flagsByGroup.push(checkRecordGroup(group, parent));
  };
  await forEachWithProgress(groups, checkGroup, onProgress);
  return flagsByGroup.flat();
}

/** Formats the `drafts` that have rows, parents first, and appends the declarations. */
async function completeGroups(
  drafts: readonly DraftGroup[],
  onProgress: ProgressListener,
): Promise<AgsGroup[]> {
  const getLevel = ({ name }: DraftGroup): number => (name in PARENT_BY_GROUP ? 1 : 0);
  const orderedDrafts = drafts
    .filter((draft) => draft.rows.length > 0)
    .sort((left, right) => getLevel(left) - getLevel(right));
  const fittedDrafts: DraftGroup[] = [];
  const groups: AgsGroup[] = [];
  const completeGroup = (draft: DraftGroup): void => {
    const parent = fittedDrafts.find(({ name }) => name === PARENT_BY_GROUP[draft.name]);
    const fittedDraft = fitColumns(draft, parent);
    fittedDrafts.push(fittedDraft);
    groups.push(formatGroup(fittedDraft));
  };
  await forEachWithProgress(orderedDrafts, completeGroup, onProgress);
  return [...groups, ...buildDeclarationGroups(fittedDrafts).map(formatGroup)];
}

function buildProjectGroup({ code, name, clientName }: Project): DraftGroup {
  return {
    name: "PROJ",
    columns: parseColumns("*PROJ_ID(ID) PROJ_NAME PROJ_CLNT"),
    rows: [createCells({ PROJ_ID: code, PROJ_NAME: name, PROJ_CLNT: clientName })],
  };
}

function buildTransmissionGroup(data: ProjectData, options: AgsExportOptions): DraftGroup {
  const isFinal = listLiveLocations(data).every(
    ({ status, reviewedAt }) => status === "complete" && reviewedAt !== null,
  );
  const row = createCells({
    TRAN_ISNO: "1",
    TRAN_DATE: toDateValue("date", options.now),
    TRAN_PROD: options.producer.trim() || NOT_STATED,
    TRAN_STAT: isFinal ? "Final" : "Draft",
    TRAN_DESC: "Field data from Rockhead",
    TRAN_AGS: "4.1.1",
    TRAN_RECV: data.project.clientName?.trim() || NOT_STATED,
    TRAN_DLIM: "|",
    TRAN_RCON: CODE_SEPARATOR,
  });
  const columns = parseColumns(`*TRAN_ISNO TRAN_DATE(DT,yyyy-mm-dd) TRAN_PROD TRAN_STAT TRAN_DESC
    TRAN_AGS TRAN_RECV TRAN_DLIM TRAN_RCON`);
  return { name: "TRAN", columns, rows: [row] };
}
