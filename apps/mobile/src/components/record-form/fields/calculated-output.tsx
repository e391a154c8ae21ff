import { formatFieldText, getFieldUnit } from "@rockhead/domain/records";
import { TextField } from "@rockhead/ui/text-field";
import type { ReactElement } from "react";

import { useFieldSeverity, useFieldValue, useFormSlice } from "../state/form-context";
import { isNumericField } from "../state/form-inputs";
import type { FieldProps } from "./field-props";

export function CalculatedOutput({ field }: FieldProps): ReactElement {
  const value = useFieldValue(field);
  const severity = useFieldSeverity(field);
  const depthUnit = useFormSlice(({ source }) => source.depthUnit);
  return (
    <TextField
      readOnly
      label={`${field.label} · calculated`}
      unit={getFieldUnit(field, depthUnit)}
      severity={severity}
      isLarge={isNumericField(field)}
      value={formatFieldText(field, value, depthUnit)}
    />
  );
}
