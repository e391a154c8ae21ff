import type { TableDef } from "@rockhead/api-client";
import { getRecordNoun } from "@rockhead/domain/tables";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { View } from "react-native";

import { PhotoStrip } from "../../photos/photo-strip";
import { takesPhotos } from "./editor-presentation";

interface StoredRecordActionsProps {
  readonly table: TableDef;
  readonly recordId: string;
  readonly onDelete: () => void;
}

export function StoredRecordActions({
  table,
  recordId,
  onDelete,
}: StoredRecordActionsProps): ReactElement {
  return (
    <View className="gap-4 pt-2">
      {takesPhotos(table) && <PhotoStrip parentType="record" parentId={recordId} />}
      <ListGroup>
        <ListRow
          title="History"
          icon={History}
          onPress={() => router.push(`/history?rowType=record&rowId=${recordId}`)}
        />
        <ListRow
          title={`Delete ${getRecordNoun(table)}`}
          icon={Trash}
          color="critical"
          hasChevron={false}
          onPress={onDelete}
        />
      </ListGroup>
    </View>
  );
}
