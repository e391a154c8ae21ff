import type { Project } from "@rockhead/api-client";
import { MenuButton, type MenuItem } from "@rockhead/ui/menu-button";
import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import FileDown from "lucide-react-native/icons/file-down";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Truck from "lucide-react-native/icons/truck";
import type { ReactElement } from "react";

import { useIsAdmin } from "../../../services/session-context";

export function ProjectMenu({
  project: { id, name },
}: {
  readonly project: Project;
}): ReactElement {
  const isAdmin = useIsAdmin();
  const items: MenuItem[] = [
    { label: "Review", icon: ClipboardCheck, onPress: () => router.push(`/projects/${id}/review`) },
    {
      label: "Dispatch samples",
      icon: Truck,
      onPress: () => router.push(`/projects/${id}/dispatch`),
    },
    { label: "Import", icon: FileDown, onPress: () => router.push(`/projects/${id}/import`) },
    { label: "Export", icon: Share, onPress: () => router.push(`/projects/${id}/export`) },
  ];
  if (isAdmin)
    items.push({
      label: "Edit project",
      icon: Pencil,
      onPress: () => router.push(`/projects/${id}/edit`),
    });
  return <MenuButton title={name} items={items} />;
}
