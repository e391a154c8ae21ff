import { ListGroup } from "@rockhead/ui/list-group";
import { Text } from "@rockhead/ui/text";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { SampleDetail } from "../sample-presentation";

interface DetailGroupProps {
  readonly title: string;
  readonly details: readonly SampleDetail[];
}

export function DetailGroup({ title, details }: DetailGroupProps): ReactElement | null {
  if (details.length === 0) return null;
  return (
    <ListGroup title={title}>
      {details.map(({ key, label, text }) => (
        <View key={key} accessible className="min-h-13 flex-row items-center gap-4 px-4 py-2.5">
          <Text color="muted-foreground" className="max-w-3/5">
            {label}
          </Text>
          <Text variant="strong" className="flex-1 text-right">
            {text}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}
