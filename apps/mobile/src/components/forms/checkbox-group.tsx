import { CheckableRow } from "@rockhead/ui/checkable-row";
import { ListGroup, ListTitle } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { filterOptions, type Option } from "@rockhead/ui/option-sheet";
import { SearchField } from "@rockhead/ui/search-field";
import { Text } from "@rockhead/ui/text";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

const PAGE_SIZE = 10;

interface CheckboxGroupProps {
  readonly title: string;
  readonly footnote?: string;
  readonly emptyMessage: string;
  readonly options: readonly Option[];
  readonly values: readonly string[];
  readonly onChange: (values: string[]) => void;
}

/** Any number of `options`. A long list gets a search field and is shown a page at a time. */
export function CheckboxGroup(props: CheckboxGroupProps): ReactElement {
  const { title, options, values, onChange } = props;
  const [searchText, setSearchText] = useState("");
  const [limit, setLimit] = useState(PAGE_SIZE);
  const matches = filterOptions(options, searchText);

  return (
    <View className="gap-2">
      <ListTitle title={values.length > 0 ? `${title} · ${values.length} chosen` : title} />
      {options.length > PAGE_SIZE && (
        <SearchField
          label={`Search ${title.toLowerCase()}`}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ListGroup footnote={props.footnote}>
        {matches.slice(0, limit).map(({ value, label, description }) => (
          <CheckableRow
            key={value}
            role="checkbox"
            title={label}
            subtitle={description}
            isChecked={values.includes(value)}
            onChange={(isChecked) =>
              onChange(isChecked ? [...values, value] : values.filter((other) => other !== value))
            }
          />
        ))}
        {matches.length > limit && (
          <ListRow
            title="Show more"
            color="primary"
            hasChevron={false}
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
        {matches.length === 0 && (
          <Text variant="secondary" className="p-4">
            {options.length === 0 ? props.emptyMessage : "Nothing matches. Try fewer letters."}
          </Text>
        )}
      </ListGroup>
    </View>
  );
}
