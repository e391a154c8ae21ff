import type { ConflictSide, Project } from "@rockhead/api-client";
import { Icon } from "@rockhead/ui/icon";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { describeEdit } from "../../../presentation/authors";
import { formatCoordinates } from "../../../presentation/positions";
import { useToday } from "../../../services/use-today";
import { describeSource, getSidePosition } from "../position-presentation";

interface PositionOptionProps {
  readonly project: Project;
  readonly side: ConflictSide;
  readonly letter: string;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

export function PositionOption({
  project,
  side,
  letter,
  isSelected,
  onSelect,
}: PositionOptionProps): ReactElement {
  const today = useToday();
  const position = getSidePosition(side);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className={`flex-row items-center gap-3 px-4 py-3 ${isSelected ? "bg-primary-soft" : ""}`}
    >
      <View
        className={`size-9 items-center justify-center rounded-full ${isSelected ? "bg-primary" : "bg-muted-foreground"}`}
      >
        <Text variant="subheading" color="primary-foreground">
          {letter}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="strong">{describeSource(position)}</Text>
        <Text variant="secondary">{formatCoordinates(position)}</Text>
        <Text variant="secondary">{describeEdit(project, side, today)}</Text>
      </View>
      <Icon
        glyph={isSelected ? CircleCheck : Circle}
        color={isSelected ? "primary" : "input-border"}
      />
    </Pressable>
  );
}
