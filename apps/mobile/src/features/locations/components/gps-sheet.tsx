import {
  GPS_AVERAGING_DURATION_MS,
  type GpsAverage,
  isAccuracyPoor,
} from "@rockhead/domain/coordinates";
import { formatCount } from "@rockhead/domain/numbers";
import { Badge } from "@rockhead/ui/badge";
import { Button } from "@rockhead/ui/button";
import { Card } from "@rockhead/ui/card";
import { ProgressBar } from "@rockhead/ui/progress-bar";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { Spinner } from "@rockhead/ui/spinner";
import { Text } from "@rockhead/ui/text";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { formatAccuracy } from "../../../presentation/distances";
import { type GpsMeasurementListeners, useGpsMeasurement } from "../use-gps-measurement";

interface GpsSheetProps extends GpsMeasurementListeners {
  readonly onCancel: () => void;
}

export function GpsSheet({ onCancel, ...listeners }: GpsSheetProps): ReactElement {
  const measurement = useGpsMeasurement(listeners);
  const hasFix = measurement.phase === "averaging";
  return (
    <Sheet
      title={hasFix ? "Hold still over the hole" : "Looking for satellites"}
      onClose={onCancel}
    >
      <SheetBody>
        <Card className="min-h-40 justify-center gap-3">
          {hasFix ? (
            <AveragingProgress average={measurement.average} elapsedMs={measurement.elapsedMs} />
          ) : (
            <>
              <Spinner size="large" />
              <Text color="muted-foreground" className="text-center">
                Stand at the hole with a clear view of the sky.
              </Text>
            </>
          )}
        </Card>
        <Button label="Cancel" variant="soft" onPress={onCancel} />
      </SheetBody>
    </Sheet>
  );
}

interface AveragingProgressProps {
  readonly average: GpsAverage;
  readonly elapsedMs: number;
}

function AveragingProgress({ average, elapsedMs }: AveragingProgressProps): ReactElement {
  const remainingSeconds = Math.ceil((GPS_AVERAGING_DURATION_MS - elapsedMs) / 1000);
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Text variant="label">Accuracy</Text>
          <Text variant="title">{formatAccuracy(average.accuracyM)}</Text>
        </View>
        {isAccuracyPoor(average.accuracyM) ? (
          <Badge label="Poor fix" tone="warning" icon={TriangleAlert} />
        ) : (
          <Badge label="Good fix" tone="success" icon={CircleCheck} />
        )}
      </View>
      <ProgressBar
        label="Averaging GPS readings"
        value={elapsedMs}
        total={GPS_AVERAGING_DURATION_MS}
      />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="secondary">{formatCount(average.fixCount, "reading")}</Text>
        <Text variant="secondary">{`${formatCount(remainingSeconds, "second")} left`}</Text>
      </View>
    </>
  );
}
