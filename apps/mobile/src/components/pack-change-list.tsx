import type { PackChange } from "@rockhead/domain/packs";
import { Icon } from "@rockhead/ui/icon";
import { ListGroup } from "@rockhead/ui/list-group";
import { Text } from "@rockhead/ui/text";
import { TONES } from "@rockhead/ui/tone";
import Minus from "lucide-react-native/icons/minus";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

const ACTION_STYLES = {
  add: { icon: Plus, ...TONES.success },
  remove: { icon: Minus, ...TONES.neutral },
  change: { icon: Pencil, ...TONES.info },
};

interface PackChangeListProps {
  readonly changes: readonly PackChange[];
  readonly title?: string;
}

export function PackChangeList({ changes, title }: PackChangeListProps): ReactElement {
  return (
    <ListGroup title={title}>
      {changes.map((change, index) => (
        <ChangeRow key={index} change={change} />
      ))}
    </ListGroup>
  );
}

function ChangeRow({ change }: { readonly change: PackChange }): ReactElement {
  const { icon, backgroundClass, color } = ACTION_STYLES[change.action];
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      <View className={`size-8 items-center justify-center rounded-full ${backgroundClass}`}>
        <Icon glyph={icon} size={16} color={color} />
      </View>
      <View className="flex-1">
        <Text>{change.description}</Text>
        {change.profileCodes.length > 0 && (
          <Text variant="secondary">{change.profileCodes.join(", ")}</Text>
        )}
      </View>
    </View>
  );
}
