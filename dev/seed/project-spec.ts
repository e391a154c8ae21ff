import type { LocationStatus } from "@rockhead/api-client";

import type { Entry } from "./entries/entry";

/** A soil or rock of one site, with the typical results of tests in it. */
export interface Lithology {
  readonly kind: "surface" | "madeGround" | "fine" | "coarse" | "rock";
  readonly geologyUnit: string;
  /** Alternatives. The first location of a project uses the first. */
  readonly descriptions: readonly string[];
  readonly nValue?: number;
  readonly pidPpm?: number;
  readonly rqdPercent?: number;
}

export interface LocationSpec {
  readonly locId: string;
  readonly activityCode: "CP" | "RC" | "TP" | "WLS";
  readonly status: LocationStatus;
  readonly plannedDepth: number;
  readonly position?: readonly [easting: number, northing: number, groundLevel: number];
  readonly start?: readonly [businessDaysAgo: number, hour: number];
  /** From ground level down. A null lithology leaves a gap in the log. */
  readonly strata?: readonly (readonly [base: number, lithology: Lithology | null])[];
  readonly waterStrike?: readonly [depth: number, depthAfter20Minutes: number];
  /** The slotted length of a standpipe. */
  readonly responseZone?: readonly [top: number, base: number];
  /** These replace the generated entries of their tables. */
  readonly entries?: readonly Entry[];
  readonly isReviewed?: boolean;
}

export interface ProjectSpec {
  readonly code: string;
  readonly name: string;
  readonly clientName: string;
  readonly epsgCode: number;
  readonly packVersion: 1 | 2;
  readonly locations: readonly LocationSpec[];
}

export const BRITISH_NATIONAL_GRID = 27700;
