import type { ReactElement } from "react";
import { View } from "react-native";

interface ProgressBarProps {
  /** The accessibility label. */
  readonly label: string;
  readonly value: number;
  readonly total: number;
}

export function ProgressBar({ label, value, total }: ProgressBarProps): ReactElement {
  const percentage = total > 0 ? Math.min(100, Math.round((value / total) * 100)) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full bg-muted"
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percentage}%` }} />
    </View>
  );
}
