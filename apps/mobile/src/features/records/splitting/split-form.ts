import type { LogRecord, TableDef } from "@rockhead/api-client";
import { parseDecimal } from "@rockhead/domain/numbers";
import { findLayerAtDepth } from "@rockhead/domain/splitting";
import { type LogSource, selectTableRecords } from "@rockhead/domain/strip-log";
import { getRecordNoun } from "@rockhead/domain/tables";
import { convertToMetres, formatDepth, formatDepthValue } from "@rockhead/domain/units";

export type ParsedSplit =
  | { readonly ok: true; readonly layer: LogRecord; readonly depth: number }
  | { readonly ok: false; readonly message: string };

/** Reads `depthText` and finds the record of `table` that it divides. */
export function parseSplitDepth(
  depthText: string,
  table: TableDef,
  { records, depthUnit }: LogSource,
): ParsedSplit {
  const typedDepth = parseDecimal(depthText);
  if (typedDepth === null) return { ok: false, message: "Enter a number." };
  const layers = selectTableRecords(records, table.key);
  // A boundary at 1.2 m reads 3.94 ft, and converting a typed 3.94 would split off 1 mm.
  const typedBoundary = layers
    .flatMap(({ top, base }) => [top, base])
    .find((edge) => edge !== null && Number(formatDepthValue(edge, depthUnit)) === typedDepth);
  const depth = typedBoundary ?? convertToMetres(typedDepth, depthUnit);
  const layer = findLayerAtDepth(layers, depth);
  if (layer) return { ok: true, layer, depth };
  return {
    ok: false,
    message: `${formatDepth(depth, depthUnit)} isn’t inside any ${getRecordNoun(table)}.`,
  };
}
