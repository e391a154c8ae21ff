import type { Point } from "@rockhead/domain/map";
import { useThemeColor } from "@rockhead/ui/theme-color";
import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

interface UserMarkerProps extends Point {
  /** In pixels. */
  readonly accuracyRadius: number;
}

/** Keeps the halo visible around a pin that the user stands at. */
const MIN_HALO_RADIUS = 18;

export function UserMarker({ x, y, accuracyRadius }: UserMarkerProps): ReactElement {
  const color = useThemeColor("primary");
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={Math.max(MIN_HALO_RADIUS, accuracyRadius)}
        fill={color}
        fillOpacity={0.15}
        stroke={color}
        strokeOpacity={0.4}
      />
      <Circle cx={x} cy={y} r={7} fill={color} stroke={useThemeColor("paper")} strokeWidth={2.5} />
    </>
  );
}
