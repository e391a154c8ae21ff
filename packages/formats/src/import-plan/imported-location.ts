import type { LocationStatus, PositionSource } from "@rockhead/api-client";

/** What a file states about one location. An absent property leaves the stored value alone. */
export interface ImportedLocation {
  readonly locId: string;
  readonly status: LocationStatus;
  readonly positionSource: PositionSource;
  readonly type?: string;
  readonly activityCode?: string;
  readonly easting?: number;
  readonly northing?: number;
  /** The grid of `easting` and `northing`, if the file names one. */
  readonly epsgCode?: number;
  readonly lat?: number;
  readonly lon?: number;
  readonly gpsAccuracyM?: number;
  readonly groundLevel?: number;
  readonly plannedDepth?: number;
  readonly finalDepth?: number;
}

export interface LocationRow {
  readonly lineNumber: number;
  readonly fields: ImportedLocation;
  /** "LOCA_GL: approx 45", for each cell that its property cannot hold. */
  readonly unreadableCells?: readonly string[];
  /** The heading of each cell that holds a value, with the property that it was read into. */
  readonly cells: readonly {
    readonly heading: string;
    readonly property: keyof ImportedLocation | undefined;
  }[];
}
