import { findNationalGrid, getGridPosition, isAccuracyPoor } from "@rockhead/domain/coordinates";
import { hasCoordinates } from "@rockhead/domain/locations";
import { ChoiceField } from "@rockhead/ui/choice-field";
import { Notice } from "@rockhead/ui/notice";
import { Text } from "@rockhead/ui/text";
import type { ReactElement } from "react";
import { View } from "react-native";

import { formatAccuracy } from "../../../presentation/distances";
import { POSITION_SOURCE_LABELS } from "../../../presentation/positions";
import { describeConversionError } from "../gps-presentation";
import { getCoordinateSystemName } from "../location-presentation";
import type { ControllerProps } from "../use-location-editor-controller";
import { CoordinateFields } from "./coordinate-fields";
import { GpsControl } from "./gps-control";
import { LengthField } from "./length-field";

const SOURCE_OPTIONS = (["planned", "manual", "survey"] as const).map((value) => ({
  value,
  label: POSITION_SOURCE_LABELS[value],
}));

export function PositionSection({ controller }: ControllerProps): ReactElement {
  const { scope, location, applyEdits } = controller;
  const { epsgCode } = scope.project;
  const isOutsideGrid =
    findNationalGrid(epsgCode) && getGridPosition(location) && location.lat === null;
  return (
    <>
      <View className="-mb-2 flex-row flex-wrap items-baseline justify-between gap-x-2 pt-2 md:-mb-3.5 md:pt-0">
        <Text role="heading" variant="subheading">
          Position
        </Text>
        <Text variant="secondary">{getCoordinateSystemName(scope.project)}</Text>
      </View>
      <GpsControl controller={controller} />
      {location.gpsAccuracyM !== null && (
        <AccuracyNotice accuracyM={location.gpsAccuracyM} epsgCode={epsgCode} />
      )}
      <CoordinateFields controller={controller} />
      {isOutsideGrid && (
        <Notice
          tone="warning"
          message="That’s outside the area this grid covers. Check the digits."
        />
      )}
      {hasCoordinates(location) && location.positionSource !== "gps" && (
        <ChoiceField
          label="Position source"
          options={SOURCE_OPTIONS}
          value={location.positionSource}
          onChange={(positionSource) => applyEdits({ positionSource })}
        />
      )}
      <LengthField
        controller={controller}
        fieldKey="groundLevel"
        hint="From the survey. GPS doesn’t fill this in."
      />
    </>
  );
}

interface AccuracyNoticeProps {
  readonly accuracyM: number;
  readonly epsgCode: number | null;
}

function AccuracyNotice({ accuracyM, epsgCode }: AccuracyNoticeProps): ReactElement {
  const isPoor = isAccuracyPoor(accuracyM);
  const sentences = [
    isPoor
      ? `GPS accuracy is ${formatAccuracy(accuracyM)}, worse than 10 m. Try again in the open, or save it as it is.`
      : `GPS accuracy is ${formatAccuracy(accuracyM)}.`,
    describeConversionError(epsgCode),
  ];
  return (
    <Notice tone={isPoor ? "warning" : "success"} message={sentences.filter(Boolean).join(" ")} />
  );
}
