import type { ConstantValue, FieldDef, FieldDefault } from "@rockhead/api-client";
import { listPicklistOptions } from "@rockhead/domain/pack-edits";
import { DEFAULT_KINDS_BY_FIELD_TYPE } from "@rockhead/domain/packs";
import { formatFieldText, parseFieldText } from "@rockhead/domain/records";
import { ChoiceField } from "@rockhead/ui/choice-field";
import { NumberField } from "@rockhead/ui/number-field";
import type { Option } from "@rockhead/ui/option-sheet";
import { Text } from "@rockhead/ui/text";
import { TextField } from "@rockhead/ui/text-field";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { DateField } from "../../../../../components/forms/date-field";
import { DEFAULT_KIND_WORDING } from "../../../field-presentation";
import { PackProblemNotice } from "../draft/pack-problem-notice";

type DefaultKind = FieldDefault["kind"] | "none";

const CONSTANT_LABEL = "Default value";
const BOOLEAN_OPTIONS = ["Yes", "No"].map((label) => ({ value: label, label }));

interface DefaultEditorProps {
  readonly field: FieldDef;
  readonly error: string | undefined;
  readonly onChange: (fieldDefault: FieldDefault | undefined) => void;
}

interface ConstantInputProps {
  readonly field: FieldDef;
  readonly value: ConstantValue;
  readonly onChange: (value: ConstantValue) => void;
}

export function DefaultEditor({ field, error, onChange }: DefaultEditorProps): ReactElement | null {
  const kinds = DEFAULT_KINDS_BY_FIELD_TYPE[field.type];
  const options: Option<DefaultKind>[] = [
    { value: "none", label: "None" },
    ...kinds.map((kind) => ({ value: kind, ...DEFAULT_KIND_WORDING[kind] })),
  ];
  const description = field.default && DEFAULT_KIND_WORDING[field.default.kind].description;

  function selectKind(kind: DefaultKind): void {
    if (kind === "none") onChange(undefined);
    else if (kind !== field.default?.kind)
      onChange(kind === "constant" ? { kind, value: "" } : { kind });
  }

  if (kinds.length === 0 && !field.default) return null;
  return (
    <View className="gap-2">
      <ChoiceField
        label="Default"
        options={options}
        value={field.default?.kind ?? "none"}
        onChange={selectKind}
      />
      {description ? <Text variant="secondary">{description}</Text> : null}
      {field.default?.kind === "constant" && kinds.includes("constant") && (
        <ConstantInput
          key={field.type}
          field={field}
          value={field.default.value}
          onChange={(value) => onChange({ kind: "constant", value })}
        />
      )}
      <PackProblemNotice message={error} />
    </View>
  );
}

/** Text that does not parse is stored as typed, and the pack's checks report it. */
function ConstantInput({ field, value, onChange }: ConstantInputProps): ReactElement {
  const [text, setText] = useState(() => formatFieldText(field, value, "m"));

  function changeText(nextText: string): void {
    const parsedValue = parseFieldText(field, nextText, "m").value ?? nextText.trim();
    setText(nextText);
    if (typeof parsedValue !== "object") onChange(parsedValue);
  }

  const choiceProps = { label: CONSTANT_LABEL, value: text, onChange: changeText };
  const textProps = {
    label: CONSTANT_LABEL,
    unit: field.unit,
    value: text,
    onChangeText: changeText,
  };
  switch (field.type) {
    case "date":
    case "datetime":
      return (
        <DateField
          label={CONSTANT_LABEL}
          mode={field.type}
          value={String(value)}
          onChange={(date) => onChange(date ?? "")}
        />
      );
    case "bool":
      return <ChoiceField {...choiceProps} options={BOOLEAN_OPTIONS} />;
    case "picklist": {
      const options = listPicklistOptions(field).map(({ code, label }) => ({ value: code, label }));
      return <ChoiceField {...choiceProps} options={options} />;
    }
    case "number":
    case "int":
      return <NumberField {...textProps} isSigned />;
    default:
      return <TextField {...textProps} />;
  }
}
