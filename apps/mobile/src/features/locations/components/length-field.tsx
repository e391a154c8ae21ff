import { isIncompleteNumber } from "@rockhead/domain/records";
import { NumberField } from "@rockhead/ui/number-field";
import type { ReactElement } from "react";

import { type LengthKey, NUMBER_FIELDS } from "../number-fields";
import type { ControllerProps } from "../use-location-editor-controller";

interface LengthFieldProps extends ControllerProps {
  readonly fieldKey: LengthKey;
  readonly hint?: string;
  readonly className?: string;
}

export function LengthField({
  controller,
  fieldKey,
  ...fieldProps
}: LengthFieldProps): ReactElement {
  const text = controller.fields[fieldKey];
  return (
    <NumberField
      {...fieldProps}
      label={NUMBER_FIELDS[fieldKey].label}
      unit={controller.draft.depthUnit}
      isSigned={fieldKey === "groundLevel"}
      selectTextOnFocus={!isIncompleteNumber(text)}
      value={text}
      error={controller.errors[fieldKey]}
      onChangeText={(nextText) => controller.applyEdits({ [fieldKey]: nextText })}
    />
  );
}
