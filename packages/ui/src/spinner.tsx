import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { type ColorToken, useThemeColor } from "./theme-color";

interface SpinnerProps {
  readonly color?: ColorToken;
  readonly size?: "small" | "large";
}

export function Spinner({ color = "primary", size = "small" }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={useThemeColor(color)} size={size} />;
}
