import { Badge, type BadgeProps } from "@rockhead/ui/badge";
import { type Action, Button } from "@rockhead/ui/button";
import { IconButton } from "@rockhead/ui/icon-button";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

interface OrderedListItem {
  readonly key: string;
  readonly title: string;
  readonly subtitle?: string;
  readonly badge?: BadgeProps;
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

interface OrderedListProps {
  readonly title?: string;
  /** The plural of an item, for "Reorder fields". */
  readonly itemsName: string;
  readonly items: readonly OrderedListItem[];
  readonly addAction: Action;
  readonly onSwap: (firstIndex: number, secondIndex: number) => void;
}

/** Rows that open an editor. They are reordered with buttons, which work in gloves and by screen reader. */
export function OrderedList({
  title,
  itemsName,
  items,
  addAction,
  onSwap,
}: OrderedListProps): ReactElement {
  const [isReordering, setIsReordering] = useState(false);

  function renderMoveButtons(item: OrderedListItem, index: number): ReactElement {
    return (
      <View className="-my-1 -mr-2 flex-row">
        <IconButton
          label={`Move ${item.title} up`}
          icon={ArrowUp}
          isDisabled={index === 0}
          onPress={() => onSwap(index, index - 1)}
        />
        <IconButton
          label={`Move ${item.title} down`}
          icon={ArrowDown}
          isDisabled={index === items.length - 1}
          onPress={() => onSwap(index, index + 1)}
        />
      </View>
    );
  }

  if (isReordering) {
    return (
      <View className="gap-2">
        <ListGroup title={title}>
          {items.map((item, index) => (
            <ListRow key={item.key} title={item.title} trailing={renderMoveButtons(item, index)} />
          ))}
        </ListGroup>
        <Button
          label="Finish reordering"
          icon={Check}
          variant="soft"
          onPress={() => setIsReordering(false)}
        />
      </View>
    );
  }
  return (
    <View className="gap-2">
      <ListGroup title={title}>
        {items.map(({ key, badge, ...rowProps }) => (
          <ListRow key={key} {...rowProps} trailing={badge && <Badge {...badge} />} hasChevron />
        ))}
      </ListGroup>
      <View className="flex-row gap-2">
        <Button icon={Plus} {...addAction} variant="soft" className="flex-1" />
        {items.length > 1 && (
          <IconButton
            label={`Reorder ${itemsName}`}
            icon={ArrowUpDown}
            variant="soft"
            onPress={() => setIsReordering(true)}
          />
        )}
      </View>
    </View>
  );
}
