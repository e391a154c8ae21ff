import {
  createRectangle,
  type Box,
  type LogSource,
  type Shape,
  type TextStyle,
} from "@rockhead/domain/strip-log";
import { TABLE_KEYS } from "@rockhead/domain/tables";

import { BODY_TEXT, CONTENT_WIDTH, FRAME_LINE } from "../page";
import { getLineHeight, layOutLines } from "../text-layout";
import { distributeWidth, TITLE_BLOCK_END_Y } from "../title-block";

/** A column that the location has no records for has a width of 0. */
export type SheetColumn = Pick<Box, "x" | "width"> & { readonly heading: readonly string[] };
export type SheetColumns = Readonly<Record<ColumnKey, SheetColumn>>;

// prettier-ignore
type ColumnKey =
  | "well" | "water" | "testDepth" | "test" | "tcr" | "scr" | "rqd" | "fractures"
  | "level" | "depth" | "legend" | "description" | "axis";

const POINTS_PER_MM = 72 / 25.4;
const HEADING_HEIGHT = 24;

export const BODY_Y = TITLE_BLOCK_END_Y + HEADING_HEIGHT;
/** The printed length of the depth scale: 10 m at 1:50. */
export const SCALE_LENGTH_MM = 200;
export const SCALE_HEIGHT = SCALE_LENGTH_MM * POINTS_PER_MM;
/** The columns end one line below the scale, which leaves space for a closing note. */
export const BODY_END_Y = BODY_Y + SCALE_HEIGHT + 14;
export const SHEET_TEXT: TextStyle = { ...BODY_TEXT, fontSize: 7.25 };

export function createSheetColumns({ records, depthUnit }: LogSource): SheetColumns {
  const getOptionalWidth = (tableKey: string): number =>
    records.some((record) => record.tableKey === tableKey) ? 18 : 0;
  const coreWidth = getOptionalWidth(TABLE_KEYS.coreRuns);
  const unit = `(${depthUnit})`;
  const definitions: { key: ColumnKey; heading: string[]; width?: number }[] = [
    { key: "well", heading: ["Backfill,", "casing"], width: 29 },
    { key: "water", heading: ["Water"], width: 22 },
    { key: "testDepth", heading: ["Depth", unit], width: depthUnit === "m" ? 47 : 54 },
    { key: "test", heading: ["Samples and tests"], width: coreWidth > 0 ? 84 : 110 },
    { key: "tcr", heading: ["TCR", "(%)"], width: coreWidth },
    { key: "scr", heading: ["SCR", "(%)"], width: coreWidth },
    { key: "rqd", heading: ["RQD", "(%)"], width: coreWidth },
    { key: "fractures", heading: ["FI", "(/m)"], width: getOptionalWidth(TABLE_KEYS.fractures) },
    { key: "level", heading: ["Level", unit], width: 29 },
    { key: "depth", heading: ["Depth", unit], width: 27 },
    { key: "legend", heading: ["Legend"], width: 33 },
    { key: "description", heading: ["Description"] },
    { key: "axis", heading: [unit], width: 20 },
  ];
  const remainingWidth = definitions.reduce((rest, { width = 0 }) => rest - width, CONTENT_WIDTH);
  const columns = distributeWidth(
    definitions.map(({ key, heading, width }) => ({
      key,
      heading,
      weight: width ?? remainingWidth,
    })),
  );
  const entries = columns.map(({ key, x, width, heading }): [ColumnKey, SheetColumn] => [
    key,
    { x, width, heading },
  ]);
  return Object.fromEntries(entries) as SheetColumns;
}

export function layOutColumnFrames(columns: SheetColumns): Shape[] {
  const style = { ...SHEET_TEXT, fontSize: 6.5, anchor: "middle", isBold: true } as const;
  return Object.values(columns)
    .filter(({ width }) => width > 0)
    .flatMap(({ x, width, heading }) => {
      const headingBox = { x, y: TITLE_BLOCK_END_Y, width, height: HEADING_HEIGHT };
      const textY = headingBox.y + (HEADING_HEIGHT - heading.length * getLineHeight(style)) / 2;
      return [
        createRectangle(headingBox, FRAME_LINE),
        createRectangle({ x, y: BODY_Y, width, height: BODY_END_Y - BODY_Y }, FRAME_LINE),
        ...layOutLines(heading, [x + width / 2, textY], style),
      ];
    });
}
