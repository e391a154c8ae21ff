import Check from "lucide-react-native/icons/check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import { ListRow, type ListRowProps } from "./list-row";
import { Pressable } from "./pressable";

interface CheckState {
  readonly role: "switch" | "checkbox" | "radio";
  readonly isChecked: boolean;
}

interface CheckableRowProps extends CheckState, Pick<ListRowProps, "title" | "subtitle" | "icon"> {
  readonly onChange: (isChecked: boolean) => void;
}

/** The whole row is the touch target, since a gloved thumb misses a platform switch. */
export function CheckableRow({
  role,
  isChecked,
  onChange,
  ...rowProps
}: CheckableRowProps): ReactElement {
  return (
    <Pressable role={role} aria-checked={isChecked} onPress={() => onChange(!isChecked)}>
      <ListRow {...rowProps} trailing={<CheckIndicator role={role} isChecked={isChecked} />} />
    </Pressable>
  );
}

function CheckIndicator({ role, isChecked }: CheckState): ReactElement | null {
  if (role === "radio") return isChecked ? <Icon glyph={Check} color="primary" /> : null;
  if (role === "checkbox") {
    return (
      <Icon
        glyph={isChecked ? SquareCheck : Square}
        color={isChecked ? "primary" : "input-border"}
      />
    );
  }
  return (
    <View
      className={`w-13 rounded-full p-1 ${isChecked ? "items-end bg-primary" : "items-start bg-input-border"}`}
    >
      <View className="size-6 rounded-full bg-card" />
    </View>
  );
}
