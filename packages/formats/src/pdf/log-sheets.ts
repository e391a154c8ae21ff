import type { DepthUnit } from "@rockhead/domain/units";

import {
  groupLiveRecordsByLocationId,
  indexPacks,
  listLiveLocations,
  type ProjectData,
} from "../project-data";
import { layOutLogSheets } from "./log-sheet/sheet-layout";
import { writePdf, type PdfOptions, type SectionLayout } from "./pdf-writer";
import type { PdfProject } from "./title-block";

export interface LogSheetsInput extends ProjectData {
  readonly project: ProjectData["project"] & PdfProject;
  readonly depthUnit: DepthUnit;
}

/** Each location starts a new sheet. */
export async function writeLogSheetsPdf(
  input: LogSheetsInput,
  options: PdfOptions,
): Promise<Uint8Array> {
  const { project, depthUnit } = input;
  const packs = indexPacks(input);
  const recordsByLocationId = groupLiveRecordsByLocationId(input);
  const sections = listLiveLocations(input).map((location): SectionLayout => {
    const records = recordsByLocationId.get(location.id) ?? [];
    const source = { ...packs, project, location, records, depthUnit };
    return (measureText) => layOutLogSheets(source, measureText);
  });
  return writePdf(`${project.code} ${project.name}, logs`, sections, options);
}
