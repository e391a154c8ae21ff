import { findNationalGrid } from "@rockhead/domain/coordinates";
import { NumberField } from "@rockhead/ui/number-field";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { type CoordinateKey, NUMBER_FIELDS } from "../number-fields";
import { createCoordinateEdits, listEnteredCoordinateKeys } from "../position-form";
import type { ControllerProps } from "../use-location-editor-controller";

/** Space at 100% text size for "5796489.77", and for "-122.419416" beside the sign button. */
const MIN_FIELD_WIDTHS = { unsigned: 150, signed: 210 };

export function CoordinateFields({ controller }: ControllerProps): ReactElement {
  const { scope, draft, fields, errors, applyEdits } = controller;
  const { project } = scope;
  const { fontScale } = useWindowDimensions();
  const isSigned = project.crs === "latlong" || !findNationalGrid(project.epsgCode);
  const minWidth = MIN_FIELD_WIDTHS[isSigned ? "signed" : "unsigned"] * fontScale;

  function updateCoordinate(key: CoordinateKey, text: string): void {
    applyEdits(createCoordinateEdits(key, text, draft.edits, project));
  }

  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-4">
      {listEnteredCoordinateKeys(project, draft.before).map((key) => (
        <View key={key} className="shrink grow" style={{ flexBasis: minWidth }}>
          <NumberField
            label={NUMBER_FIELDS[key].label}
            isSigned={isSigned}
            selectTextOnFocus={false}
            value={fields[key]}
            error={errors[key]}
            onChangeText={(text) => updateCoordinate(key, text)}
          />
        </View>
      ))}
    </View>
  );
}
