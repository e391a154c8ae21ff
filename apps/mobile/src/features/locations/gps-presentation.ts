import { findNationalGrid } from "@rockhead/domain/coordinates";

import type { PositionPermission } from "../../services/position-provider";

export type GpsProblem =
  Exclude<PositionPermission, "granted"> | "noSignal" | "outsideGrid" | "failed";

interface GpsProblemNotice {
  readonly message: string;
  readonly isFixedInSettings?: boolean;
}

export const GPS_PROBLEM_NOTICES: Record<GpsProblem, GpsProblemNotice> = {
  denied: {
    message:
      "Rockhead isn’t allowed to use this device’s location. Type the coordinates, or allow it in the device’s settings.",
    isFixedInSettings: true,
  },
  approximate: {
    message:
      "Rockhead only gets your approximate location, which can be kilometres out. Type the coordinates, or turn on precise location.",
    isFixedInSettings: true,
  },
  servicesOff: {
    message:
      "Location is turned off on this device. Type the coordinates, or turn it on in the device’s settings.",
    isFixedInSettings: true,
  },
  noSignal: {
    message:
      "No GPS signal. Move clear of buildings and trees and try again, or type the coordinates.",
  },
  outsideGrid: {
    message:
      "GPS puts you outside the area of this project’s grid, so the position hasn’t changed. Type the coordinates, or ask an admin to check the grid.",
  },
  failed: { message: "GPS stopped before it had a position. Try again, or type the coordinates." },
};

/** Undefined without a national grid, and for one that shares the datum of GPS. */
export function describeConversionError(epsgCode: number | null): string | undefined {
  const errorM = findNationalGrid(epsgCode)?.conversionErrorM;
  return errorM ? `Converting to the grid can add about ${errorM} m.` : undefined;
}
