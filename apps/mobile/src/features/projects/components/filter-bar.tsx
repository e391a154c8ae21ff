import { Chip } from "@rockhead/ui/chip";
import { OptionSheet } from "@rockhead/ui/option-sheet";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { FilterMenu } from "../location-filters";
import type { LocationListController } from "../use-location-list-controller";

const UNFILTERED_OPTION = { value: "", label: "All" };

export function FilterBar({
  controller,
}: {
  readonly controller: LocationListController;
}): ReactElement {
  const { filters, filterMenus, updateFilters } = controller;
  const [openMenu, setOpenMenu] = useState<FilterMenu | null>(null);

  return (
    <View className="flex-row flex-wrap gap-2">
      {filterMenus.map((menu) => {
        const selectedOption = menu.options.find(({ value }) => value === filters[menu.key]);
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
          selectedValue={filters[openMenu.key] ?? UNFILTERED_OPTION.value}
          onSelect={(value) => updateFilters({ [openMenu.key]: value })}
          onClose={() => setOpenMenu(null)}
        />
      )}
    </View>
  );
}
