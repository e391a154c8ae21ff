import { type ReactElement, useState } from "react";
import { FlatList, View } from "react-native";

import { CheckableRow } from "./checkable-row";
import { ListCell } from "./list-group";
import { SearchField } from "./search-field";
import { Sheet } from "./sheet";
import { Text } from "./text";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface Option<Value extends string = string> {
  readonly value: Value;
  readonly label: string;
  readonly description?: string;
}

interface OptionSheetProps<Value extends string> {
  readonly title: string;
  readonly options: readonly Option<Value>[];
  readonly selectedValue: Value | null;
  readonly onSelect: (value: Value) => void;
  /** Also called after a selection. */
  readonly onClose: () => void;
}

export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <OptionList {...props} />
    </Sheet>
  );
}

/** The options whose label or description contains `searchText`, ignoring case. */
export function filterOptions<Value extends string>(
  options: readonly Option<Value>[],
  searchText: string,
): Option<Value>[] {
  const searchTerm = searchText.trim().toLowerCase();
  return options.filter(({ label, description = "" }) =>
    `${label} ${description}`.toLowerCase().includes(searchTerm),
  );
}

function OptionList<Value extends string>({
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState("");
  const matches = filterOptions(options, searchText);
  return (
    <View className="shrink gap-2 px-4">
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="pb-4"
        ListEmptyComponent={
          <Text variant="secondary" className="p-4 text-center">
            Nothing matches. Try fewer letters.
          </Text>
        }
        renderItem={({ item, index }) => (
          <ListCell index={index} rowCount={matches.length}>
            <CheckableRow
              role="radio"
              title={item.label}
              subtitle={item.description}
              isChecked={item.value === selectedValue}
              onChange={() => {
                onClose();
                onSelect(item.value);
              }}
            />
          </ListCell>
        )}
      />
    </View>
  );
}
