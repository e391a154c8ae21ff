import { tva } from "@gluestack-ui/utils/nativewind-utils";
import { Children, isValidElement, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./text";

const cellStyle = tva({
  base: "overflow-hidden bg-card",
  variants: {
    isFirst: { true: "rounded-t-2xl", false: "border-t border-border" },
    isLast: { true: "rounded-b-2xl" },
  },
});

interface ListGroupProps extends PropsWithChildren {
  readonly title?: string;
  readonly footnote?: string;
}

interface ListCellProps extends PropsWithChildren {
  readonly index: number;
  readonly rowCount: number;
}

/** A card of a few rows. For an unbounded number, use `ListCell` in a `FlatList`. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title !== undefined && <ListTitle title={title} />}
      <View>
        {rows.map((row, index) => (
          <ListCell key={row.key} index={index} rowCount={rows.length}>
            {row}
          </ListCell>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="secondary" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}

export function ListTitle({ title }: { readonly title: string }): ReactElement {
  return (
    <Text role="heading" variant="label" className="px-1 font-heading">
      {title}
    </Text>
  );
}

/** Draws one row's part of the card: the divider and the rounded ends. */
export function ListCell({ index, rowCount, children }: ListCellProps): ReactElement {
  return (
    <View className={cellStyle({ isFirst: index === 0, isLast: index === rowCount - 1 })}>
      {children}
    </View>
  );
}
