import { TABLE_KEYS } from "@rockhead/domain/tables";
import { Badge } from "@rockhead/ui/badge";
import { IconButton } from "@rockhead/ui/icon-button";
import { MenuButton, type MenuItem } from "@rockhead/ui/menu-button";
import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileText from "lucide-react-native/icons/file-text";
import History from "lucide-react-native/icons/history";
import MapPin from "lucide-react-native/icons/map-pin";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { View } from "react-native";

import { openCamera } from "../../../components/photos/open-camera";
import { takesPhotos } from "../../../components/record-form/editor/editor-presentation";
import { getPendingCountBadge } from "../../../presentation/badges";
import { LOCATION_STATUS_BADGES } from "../../../presentation/locations";
import { useDeleteRow } from "../../../queries/use-delete-row";
import { navigateBack } from "../../../services/navigate-back";
import type { ActivityLogController, ControllerProps } from "../use-activity-log-controller";
import { useUpdateLocation } from "../use-update-location";

interface LogMenuItem extends MenuItem {
  /** Also shown in the header where there is space. */
  readonly isShortcut?: boolean;
}

export function HeaderActions({ controller }: ControllerProps): ReactElement {
  const { location, pendingCount } = controller.log;
  const menuItems = useMenuItems(controller);
  // With two camera buttons in view, a core photo is easily attached to the location instead.
  const hasFormCamera = controller.log.tables.some(
    (table) => table.key === controller.editorRequest?.tableKey && takesPhotos(table),
  );
  return (
    <>
      {controller.paneCount > 1 && (
        <View className="flex-row gap-2 px-2">
          <Badge {...LOCATION_STATUS_BADGES[location.status]} />
          {pendingCount > 0 && <Badge {...getPendingCountBadge(pendingCount)} />}
        </View>
      )}
      {!hasFormCamera && (
        <IconButton
          label="Take photo"
          icon={Camera}
          onPress={() => openCamera("location", location.id)}
        />
      )}
      {controller.paneCount === 3 &&
        menuItems.map(
          ({ label, icon, onPress, isShortcut }) =>
            isShortcut &&
            icon && <IconButton key={label} label={label} icon={icon} onPress={onPress} />,
        )}
      <MenuButton title={location.locId} items={menuItems} />
    </>
  );
}

function useMenuItems(controller: ActivityLogController): LogMenuItem[] {
  const { location } = controller.log;
  const { id, locId, projectId } = location;
  const updateLocation = useUpdateLocation(location);
  const deleteRow = useDeleteRow();
  const hasShifts = controller.log.tables.some(({ key }) => key === TABLE_KEYS.shifts);
  const items: (LogMenuItem | null)[] = [
    { label: "Edit location", icon: MapPin, isShortcut: true, onPress: controller.editLocation },
    controller.shiftAction,
    hasShifts
      ? {
          label: "Daily record",
          icon: FileText,
          onPress: () => router.push(`/locations/${id}/daily-record`),
        }
      : null,
    {
      label: "Export log",
      icon: Share,
      isShortcut: true,
      onPress: () => router.push(`/projects/${projectId}/export?locationId=${id}`),
    },
    {
      label: "History",
      icon: History,
      onPress: () => router.push(`/history?rowType=location&rowId=${id}`),
    },
    location.status === "complete"
      ? {
          label: "Reopen location",
          icon: RotateCcw,
          onPress: () => updateLocation.mutate({ status: "active" }),
        }
      : {
          label: "Complete location",
          icon: CircleCheck,
          onPress: () => controller.openSheet("completion"),
        },
    {
      label: "Delete location",
      icon: Trash,
      isDestructive: true,
      onPress() {
        deleteRow.mutate({ rowType: "location", rowId: id, name: locId });
        navigateBack();
      },
    },
  ];
  return items.filter((item) => item !== null);
}
