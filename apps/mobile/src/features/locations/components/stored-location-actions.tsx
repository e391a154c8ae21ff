import type { Location } from "@rockhead/api-client";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";

import { PhotoStrip } from "../../../components/photos/photo-strip";
import { useDeleteRow } from "../../../queries/use-delete-row";

interface StoredLocationActionsProps {
  readonly location: Location;
  readonly onDelete: () => void;
}

export function StoredLocationActions({
  location,
  onDelete,
}: StoredLocationActionsProps): ReactElement {
  const { id, locId, projectId } = location;
  const deleteRow = useDeleteRow();

  function deleteLocation(): void {
    onDelete();
    deleteRow.mutate({ rowType: "location", rowId: id, name: locId });
    router.dismissTo(`/projects/${projectId}`);
  }

  return (
    <>
      <PhotoStrip parentType="location" parentId={id} />
      <ListGroup>
        <ListRow
          title="History"
          icon={History}
          onPress={() => router.push(`/history?rowType=location&rowId=${id}`)}
        />
        <ListRow
          title="Delete location"
          icon={Trash}
          color="critical"
          hasChevron={false}
          onPress={deleteLocation}
        />
      </ListGroup>
    </>
  );
}
