import type { LocationSpec } from "./project-spec";

interface Rig {
  readonly rig: string;
  readonly crew: string;
  readonly shiftMinutes: number;
  readonly metresPerShift: number;
  readonly diameter?: number;
}

const crew = "T. Hartley, J. Kowalski";

export const RIG_BY_ACTIVITY: Readonly<Record<LocationSpec["activityCode"], Rig>> = {
  CP: { rig: "Dando 3000", crew, shiftMinutes: 510, metresPerShift: 8, diameter: 150 },
  RC: { rig: "Comacchio GEO 405", crew, shiftMinutes: 540, metresPerShift: 14, diameter: 146 },
  WLS: { rig: "Dando Terrier", crew, shiftMinutes: 210, metresPerShift: 10, diameter: 101 },
  TP: { rig: "JCB 3CX", crew: "M. Doyle", shiftMinutes: 105, metresPerShift: 10 },
};
