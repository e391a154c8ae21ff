import { ChoiceField } from "@rockhead/ui/choice-field";
import { TextField } from "@rockhead/ui/text-field";
import type { ReactElement } from "react";
import { View } from "react-native";

import {
  listActivityOptions,
  listTypeOptions,
  LOC_ID_LABEL,
  STATUS_OPTIONS,
} from "../location-presentation";
import type { ControllerProps } from "../use-location-editor-controller";
import { DuplicateNotice } from "./duplicate-notice";
import { LengthField } from "./length-field";

const MAX_LOC_ID_LENGTH = 100;

export function LocationDetailsSection({ controller }: ControllerProps): ReactElement {
  const { scope, draft, fields, errors, applyEdits } = controller;
  const { pack, location, duplicate } = scope;
  const isRenamed = draft.before !== null && draft.before.locId !== controller.location.locId;
  const isDuplicated = location && duplicate && !isRenamed;
  return (
    <>
      <TextField
        isLarge
        label={LOC_ID_LABEL}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={MAX_LOC_ID_LENGTH}
        value={fields.locId}
        error={errors.locId}
        severity={isDuplicated ? "critical" : undefined}
        hint={
          isRenamed ? "Its samples get new barcodes. Printed labels will still scan." : undefined
        }
        onChangeText={(locId) => applyEdits({ locId })}
      />
      {isDuplicated && <DuplicateNotice scope={{ ...scope, location }} duplicate={duplicate} />}
      <ChoiceField
        label="Activity"
        options={listActivityOptions(pack, draft.before?.activityCode)}
        value={fields.activityCode}
        onChange={(activityCode) => applyEdits({ activityCode })}
      />
      <ChoiceField
        label="Type"
        options={listTypeOptions(pack, draft.before?.type)}
        value={fields.type}
        onChange={(type) => applyEdits({ type })}
      />
      <View className="flex-row gap-2">
        <LengthField controller={controller} fieldKey="plannedDepth" className="flex-1" />
        <LengthField controller={controller} fieldKey="finalDepth" className="flex-1" />
      </View>
      <ChoiceField
        label="Status"
        options={STATUS_OPTIONS}
        value={fields.status}
        onChange={(status) => applyEdits({ status })}
      />
    </>
  );
}
