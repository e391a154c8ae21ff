import { Chip } from "@rockhead/ui/chip";
import { type Option, OptionSheet } from "@rockhead/ui/option-sheet";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

const UNFILTERED_OPTION = { value: "", label: "All" };

export interface FilterMenu<Key extends string> {
  readonly key: Key;
  readonly label: string;
  readonly options: readonly Option[];
}

interface FilterChipsProps<Key extends string> {
  readonly menus: readonly FilterMenu<Key>[];
  readonly values: Partial<Record<NoInfer<Key>, string | null>>;
  /** `value` is undefined when the filter is cleared. */
  readonly onChange: (key: Key, value: string | undefined) => void;
}

export function FilterChips<Key extends string>({
  menus,
  values,
  onChange,
}: FilterChipsProps<Key>): ReactElement {
  const [openMenu, setOpenMenu] = useState<FilterMenu<Key> | null>(null);

  return (
    <View className="flex-row flex-wrap gap-2">
      {menus.map((menu) => {
        const selectedOption = menu.options.find(({ value }) => value === values[menu.key]);
        return (
          <Chip
            key={menu.key}
            label={selectedOption?.label ?? menu.label}
            isSelected={selectedOption !== undefined}
            trailingIcon={ChevronDown}
            onPress={() => setOpenMenu(menu)}
          />
        );
      })}
      {openMenu && (
        <OptionSheet
          title={openMenu.label}
          options={[UNFILTERED_OPTION, ...openMenu.options]}
          selectedValue={values[openMenu.key] ?? UNFILTERED_OPTION.value}
          onSelect={(value) => onChange(openMenu.key, value || undefined)}
          onClose={() => setOpenMenu(null)}
        />
      )}
    </View>
  );
}
