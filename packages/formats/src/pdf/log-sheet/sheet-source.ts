import type { Location, Project } from "@rockhead/api-client";
import type { LogItems, LogSource } from "@rockhead/domain/strip-log";

import type { TextMeasurer } from "../text-layout";
import type { PdfProject } from "../title-block";
import type { SheetColumns } from "./sheet-columns";

export interface SheetSource extends LogSource {
  readonly project: PdfProject & Pick<Project, "epsgCode" | "participants">;
  readonly location: Location;
}

/** What all the sheets of one location share. */
export interface SheetContext extends SheetSource {
  readonly items: LogItems;
  readonly columns: SheetColumns;
  readonly measureText: TextMeasurer;
}
