import type { LocationStatus } from "@rockhead/api-client";
import { type ColorToken, useThemeColor } from "@rockhead/ui/theme-color";
import type { ReactElement } from "react";
import { Path } from "react-native-svg";

interface SymbolStyle {
  /** Relative path data that starts at the centre. */
  readonly path: string;
  readonly fill: ColorToken;
  readonly stroke: ColorToken;
  readonly strokeWidth: number;
}

/** A ring, a diamond and a ticked square, so that status does not depend on colour. */
const SYMBOLS: Record<LocationStatus, SymbolStyle> = {
  planned: {
    path: "m-7 0a7 7 0 1 0 14 0a7 7 0 1 0 -14 0z",
    fill: "card",
    stroke: "muted-foreground",
    strokeWidth: 2.5,
  },
  active: { path: "m0 -12l12 12l-12 12l-12 -12z", fill: "primary", stroke: "card", strokeWidth: 2 },
  complete: {
    path: "m-5 -9h10q4 0 4 4v10q0 4 -4 4h-10q-4 0 -4 -4v-10q0 -4 4 -4zm9.5 5.5l-6 6.5l-3 -3",
    fill: "success",
    stroke: "card",
    strokeWidth: 2,
  },
};

interface PinSymbolProps {
  readonly status: LocationStatus;
  readonly x: number;
  readonly y: number;
}

export function PinSymbol({ status, x, y }: PinSymbolProps): ReactElement {
  const { path, fill, stroke, strokeWidth } = SYMBOLS[status];
  return (
    <Path
      d={`M${x} ${y}${path}`}
      fill={useThemeColor(fill)}
      stroke={useThemeColor(stroke)}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
