import type { PackDefinition } from "@rockhead/api-client";
import type { LocationSummary } from "@rockhead/client-core/storage";
import { formatCount } from "@rockhead/domain/numbers";
import { Badge } from "@rockhead/ui/badge";
import { Card } from "@rockhead/ui/card";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import { router } from "expo-router";
import OctagonX from "lucide-react-native/icons/octagon-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { joinDetails } from "../../../presentation/details";
import {
  describeDepthProgress,
  describeLocationKind,
  LOCATION_STATUS_BADGES,
} from "../../../presentation/locations";
import { useSettings } from "../../../services/app-context";
import { DepthBar } from "./depth-bar";

interface LocationCardProps {
  readonly summary: LocationSummary;
  readonly pack: PackDefinition;
}

export function LocationCard({ summary, pack }: LocationCardProps): ReactElement {
  const { location, loggedDepth, pendingCount, sampleCount } = summary;
  const { depthUnit } = useSettings();
  return (
    <Pressable onPress={() => router.push(`/locations/${location.id}`)} className="grow">
      <Card className="grow justify-between py-3">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <Text variant="heading" className="max-w-full">
              {location.locId}
            </Text>
            <Text variant="secondary" className="max-w-full">
              {describeLocationKind(location, pack)}
            </Text>
          </View>
          <Badge {...LOCATION_STATUS_BADGES[location.status]} />
        </View>
        <DepthBar summary={summary} />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" color="foreground">
            {describeDepthProgress(loggedDepth, location.plannedDepth, depthUnit)}
          </Text>
          {summary.duplicateCount > 0 && (
            <Badge label="Duplicate ID" tone="critical" icon={OctagonX} />
          )}
          {location.syncState === "conflict" && (
            <Badge label="Two positions" tone="warning" icon={TriangleAlert} />
          )}
          <Text variant="secondary">
            {joinDetails(
              sampleCount > 0 && formatCount(sampleCount, "sample"),
              pendingCount > 0 && `${pendingCount} pending`,
            )}
          </Text>
        </View>
      </Card>
    </Pressable>
  );
}
