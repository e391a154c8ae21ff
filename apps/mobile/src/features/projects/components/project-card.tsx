import type { StoredProject } from "@rockhead/client-core/storage";
import { formatCount } from "@rockhead/domain/numbers";
import { Badge, type BadgeProps } from "@rockhead/ui/badge";
import { Card } from "@rockhead/ui/card";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { Pressable } from "@rockhead/ui/pressable";
import { ProgressBar } from "@rockhead/ui/progress-bar";
import { Text } from "@rockhead/ui/text";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { getPendingCountBadge } from "../../../presentation/badges";
import { joinDetails } from "../../../presentation/details";
import { useToday } from "../../../services/use-today";
import { describeLastSync, describeProgress } from "../project-presentation";
import { LocationShortcuts } from "./location-shortcuts";

interface ProjectCardProps {
  readonly project: StoredProject;
}

export function ProjectCard({ project }: ProjectCardProps): ReactElement {
  const showsLocations = usePaneCount() > 1 && project.locationCount > 0;
  return (
    <Card className="grow gap-0 p-0">
      <ProjectSummary project={project} />
      {showsLocations && <LocationShortcuts projectId={project.id} />}
    </Card>
  );
}

function ProjectSummary({ project }: ProjectCardProps): ReactElement {
  const today = useToday();
  return (
    <Pressable onPress={() => router.push(`/projects/${project.id}`)} className="gap-2 p-4">
      <View className="flex-row items-center gap-2">
        <Text variant="label" className="flex-1">
          {joinDetails(project.code, `${project.packName} v${project.packVersion}`)}
        </Text>
        <Badge {...getSyncBadge(project)} />
      </View>
      <Text variant="heading">{project.name}</Text>
      <ProgressBar
        label="Locations complete"
        value={project.completeLocationCount}
        total={project.locationCount}
      />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="secondary">{describeProgress(project)}</Text>
        <Text variant="secondary">{describeLastSync(project.lastSyncedAt, today)}</Text>
      </View>
    </Pressable>
  );
}

function getSyncBadge({ conflictCount, pendingCount, isDownloaded }: StoredProject): BadgeProps {
  if (conflictCount > 0)
    return { label: formatCount(conflictCount, "conflict"), tone: "warning", icon: TriangleAlert };
  if (pendingCount > 0) return getPendingCountBadge(pendingCount);
  if (!isDownloaded) return { label: "On the server", icon: CloudDownload };
  return { label: "Up to date", tone: "success", icon: Check };
}
