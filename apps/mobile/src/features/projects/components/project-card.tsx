import type { StoredProject } from "@rockhead/client-core/storage";
import { Badge, type BadgeProps } from "@rockhead/ui/badge";
import { Card } from "@rockhead/ui/card";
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
import { formatCount } from "@rockhead/domain/numbers";
import { joinDetails } from "../../../presentation/details";
import { useServices } from "../../../services/app-context";
import { describeLastSync, describeProgress } from "../project-presentation";

export function ProjectCard({ project }: { readonly project: StoredProject }): ReactElement {
  const { clock } = useServices();
  return (
    <Pressable onPress={() => router.push(`/projects/${project.id}`)} className="grow">
      <Card className="grow">
        <View className="flex-row items-center gap-2">
          <Text variant="label" className="flex-1">
            {joinDetails(project.code, `${project.packName} v${project.packVersion}`)}
          </Text>
          <Badge {...getSyncBadge(project)} />
        </View>
        <Text variant="heading" className="grow">
          {project.name}
        </Text>
        <ProgressBar
          label="Locations complete"
          value={project.completeLocationCount}
          total={project.locationCount}
        />
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="secondary">{describeProgress(project)}</Text>
          <Text variant="secondary">
            {describeLastSync(project.lastSyncedAt, clock.getCurrentTime())}
          </Text>
        </View>
      </Card>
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
