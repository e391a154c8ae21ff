import type { DateFieldType } from "@rockhead/domain/records";
import { isCalculatedField } from "@rockhead/domain/tables";
import type { ReactElement } from "react";

import { DateField } from "../../forms/date-field";
import { SignatureField } from "../../signature/signature-field";
import { DescriptionInput } from "../description/description-input";
import { useFieldValue, useForm } from "../state/form-context";
import { CalculatedOutput } from "./calculated-output";
import type { FieldProps } from "./field-props";
import { NumericInput } from "./numeric-input";
import { OptionChips } from "./option-chips";
import { PicklistInput } from "./picklist-input";
import { PlainTextInput } from "./plain-text-input";
import { SptInput } from "./spt-input";

const BOOLEAN_OPTIONS = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

export function FieldControl({ field }: FieldProps): ReactElement {
  if (isCalculatedField(field)) return <CalculatedOutput field={field} />;
  switch (field.type) {
    case "number":
    case "int":
    case "reading":
      return <NumericInput field={field} />;
    case "text":
      return <PlainTextInput field={field} />;
    case "description":
      return <DescriptionInput field={field} />;
    case "picklist":
      return <PicklistInput field={field} />;
    case "bool":
      return <OptionChips field={field} options={BOOLEAN_OPTIONS} />;
    case "date":
    case "datetime":
      return <DateInput field={field} mode={field.type} />;
    case "spt":
      return <SptInput field={field} />;
    case "signature":
      return <SignatureInput field={field} />;
  }
}

function DateInput({ field, mode }: FieldProps & { readonly mode: DateFieldType }): ReactElement {
  const form = useForm();
  const value = useFieldValue(field);
  return (
    <DateField
      label={field.label}
      mode={mode}
      value={typeof value === "string" ? value : undefined}
      onChange={(date) => form.setValues({ [field.key]: date ?? "" })}
    />
  );
}

function SignatureInput({ field }: FieldProps): ReactElement {
  const form = useForm();
  const value = useFieldValue(field);
  return (
    <SignatureField
      label={field.label}
      value={typeof value === "object" && "path" in value ? value : undefined}
      onChange={(signature) => form.setValues({ [field.key]: signature ?? "" })}
    />
  );
}
