import type { ActivityProfile } from "@rockhead/api-client";
import type { TableScope } from "@rockhead/domain/packs";
import { Badge } from "@rockhead/ui/badge";
import { EmptyState } from "@rockhead/ui/empty-state";
import { IconButton } from "@rockhead/ui/icon-button";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { TabStrip } from "@rockhead/ui/tab-strip";
import Plus from "lucide-react-native/icons/plus";
import Settings2 from "lucide-react-native/icons/settings-2";
import Table from "lucide-react-native/icons/table";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { describeTableSettings, hasProblem } from "../../pack-presentation";
import {
  toTableParams,
  useOpenEditorRoute,
  usePackEditor,
  useSelectedTableScope,
} from "../editor-context";
import { AddTableSheet } from "./add-table-sheet";
import { PROBLEM_BADGE } from "./badges";
import { FieldList } from "./field/field-list";
import { SharingSwitch } from "./sharing-switch";

/** The selected profile's tables as tabs, over the selected table's fields. */
export function ProfilePane({ profile }: { readonly profile: ActivityProfile }): ReactElement {
  const { setSelection } = usePackEditor();
  const openRoute = useOpenEditorRoute();
  const scope = useSelectedTableScope();
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: "Add table", icon: Plus, onPress: () => setIsAdding(true) };

  return (
    <View className="flex-1 gap-2">
      {scope && (
        <View className="flex-row gap-2 px-4">
          <View className="shrink">
            <TabStrip
              tabs={profile.tables}
              selectedKey={scope.table.key}
              onSelect={(tableKey) => setSelection({ profileCode: profile.code, tableKey })}
            />
          </View>
          <View className="self-center rounded-full bg-primary-soft">
            <IconButton {...addAction} />
          </View>
        </View>
      )}
      <ScrollBody key={scope?.table.key}>
        {scope ? (
          <>
            <FieldList scope={scope} />
            <SharingSwitch scope={scope} />
          </>
        ) : (
          <EmptyState
            icon={Table}
            title="No tables yet"
            message="Each table is a tab of the crew’s log, such as Strata or Samples."
            action={addAction}
          />
        )}
        <ListGroup>
          {scope && <TableSettingsRow scope={scope} />}
          <ListRow
            icon={Settings2}
            title="Profile settings"
            subtitle="Name and order of tables"
            onPress={() => openRoute("profile-settings", { profileCode: profile.code })}
          />
        </ListGroup>
      </ScrollBody>
      {isAdding && <AddTableSheet profile={profile} onClose={() => setIsAdding(false)} />}
    </View>
  );
}

function TableSettingsRow({ scope }: { readonly scope: TableScope }): ReactElement {
  const { problems } = usePackEditor();
  const openRoute = useOpenEditorRoute();
  const params = toTableParams(scope);
  return (
    <ListRow
      icon={Table}
      title="Table settings"
      subtitle={describeTableSettings(scope.table)}
      trailing={hasProblem(problems, { kind: "table", ...params }) && <Badge {...PROBLEM_BADGE} />}
      hasChevron
      onPress={() => openRoute("table", params)}
    />
  );
}
