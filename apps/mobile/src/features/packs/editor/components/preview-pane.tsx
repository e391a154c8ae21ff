import type { TableDef } from "@rockhead/api-client";
import { Badge } from "@rockhead/ui/badge";
import { Text } from "@rockhead/ui/text";
import { type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";

import { RecordFormPreview } from "../../../../components/record-form/record-form-preview";
import { usePackEditor } from "../editor-context";

/** The tablet's last pane. It renders after the editor, so that it never delays a key press. */
export function PreviewPane({ table }: { readonly table: TableDef }): ReactElement {
  const deferredPack = useDeferredValue(usePackEditor().pack);
  const deferredTable = useDeferredValue(table);
  return (
    <View className="mr-4 mb-safe-offset-4 w-96 overflow-hidden rounded-2xl bg-card">
      <View className="flex-row flex-wrap items-center justify-between gap-2 p-4">
        <Text role="heading" variant="heading">
          Try the form
        </Text>
        <Badge label="Nothing is saved" />
      </View>
      <RecordFormPreview pack={deferredPack} table={deferredTable} />
    </View>
  );
}
