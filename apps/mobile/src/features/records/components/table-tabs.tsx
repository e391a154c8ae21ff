import { formatCount } from "@rockhead/domain/numbers";
import { IconButton } from "@rockhead/ui/icon-button";
import { OptionSheet } from "@rockhead/ui/option-sheet";
import { TabStrip } from "@rockhead/ui/tab-strip";
import List from "lucide-react-native/icons/list";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { type ControllerProps, LOG_TAB_KEY } from "../use-activity-log-controller";

const LOG_TAB = { key: LOG_TAB_KEY, label: "Log" };
const MAX_TABS_WITHOUT_LIST = 4;

export function TableTabs({ controller }: ControllerProps): ReactElement {
  const { log, paneCount, selectedTable, selectTab } = controller;
  const [isListOpen, setIsListOpen] = useState(false);
  const selectedKey = selectedTable?.key ?? LOG_TAB_KEY;
  const tableTabs = log.tables.map(({ key, label }) => ({
    key,
    label,
    count: log.records.filter((record) => record.tableKey === key).length,
  }));

  return (
    <View className="-mx-4 flex-row md:mx-0">
      <View className="flex-1">
        <TabStrip
          tabs={paneCount === 1 ? [LOG_TAB, ...tableTabs] : tableTabs}
          selectedKey={selectedKey}
          onSelect={selectTab}
          contentClassName="px-4 md:pl-0"
        />
      </View>
      {tableTabs.length > MAX_TABS_WITHOUT_LIST && (
        <View className="border-l border-border pr-2 md:pr-0">
          <IconButton label="All tables" icon={List} onPress={() => setIsListOpen(true)} />
        </View>
      )}
      {isListOpen && (
        <OptionSheet
          title="All tables"
          options={tableTabs.map(({ key, label, count }) => ({
            value: key,
            label,
            description: count > 0 ? formatCount(count, "record") : undefined,
          }))}
          selectedValue={selectedKey}
          onSelect={selectTab}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}
