import { Text } from "@rockhead/ui/text";
import type { ReactElement } from "react";
import { View } from "react-native";

export interface Stat {
  readonly label: string;
  readonly text: string;
}

/** A card of labelled figures, two to a row. */
export function StatGrid({ stats }: { readonly stats: readonly Stat[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap rounded-2xl bg-card p-2">
      {stats.map(({ label, text }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${text}`}
          className="w-1/2 p-2"
        >
          <Text variant="secondary">{label}</Text>
          <Text variant="heading">{text}</Text>
        </View>
      ))}
    </View>
  );
}
