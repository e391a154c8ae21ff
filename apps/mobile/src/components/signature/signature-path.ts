import { clampNumber } from "@rockhead/domain/numbers";

/** The coordinate space of `SignatureValue.path`. */
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 200;

/** Keeps a record with several signatures under the 64 KiB limit of a row. */
const MAX_PATH_LENGTH = 12_000;

export interface PadPoint {
  readonly x: number;
  readonly y: number;
}

/** The stroke starts with a segment of zero length, so that a tap draws a dot. */
export function startStroke(path: string, point: PadPoint, padWidth: number): string {
  const coordinates = formatPathPoint(point, padWidth);
  return appendCommand(path, `M${coordinates}L${coordinates}`);
}

export function extendStroke(path: string, point: PadPoint, padWidth: number): string {
  const command = `L${formatPathPoint(point, padWidth)}`;
  return path === "" || path.endsWith(command) ? path : appendCommand(path, command);
}

function appendCommand(path: string, command: string): string {
  return path.length < MAX_PATH_LENGTH ? path + command : path;
}

function formatPathPoint({ x, y }: PadPoint, padWidth: number): string {
  const scaleCoordinate = (coordinate: number, limit: number): number =>
    clampNumber(Math.round((coordinate * SIGNATURE_WIDTH) / padWidth), 0, limit);
  return `${scaleCoordinate(x, SIGNATURE_WIDTH)} ${scaleCoordinate(y, SIGNATURE_HEIGHT)}`;
}
