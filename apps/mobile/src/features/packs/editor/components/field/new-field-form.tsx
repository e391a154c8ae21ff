import type { FieldDef } from "@rockhead/api-client";
import { createField, listAvailableFields } from "@rockhead/domain/pack-edits";
import type { TableScope } from "@rockhead/domain/packs";
import { Button } from "@rockhead/ui/button";
import { Chip } from "@rockhead/ui/chip";
import { ChipGroup } from "@rockhead/ui/chip-group";
import { SheetBody } from "@rockhead/ui/sheet";
import { Text } from "@rockhead/ui/text";
import { TextField } from "@rockhead/ui/text-field";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useValidatedForm } from "../../../../../components/forms/use-validated-form";
import { FIELD_TYPE_OPTIONS } from "../../../field-presentation";
import { type NewFieldDraft, validateNewField } from "../../../item-forms";

interface NewFieldFormProps {
  readonly scope: TableScope;
  readonly onSubmit: (field: FieldDef) => void;
}

export function NewFieldForm({ scope, onSubmit }: NewFieldFormProps): ReactElement {
  const { draft, errors, updateDraft, validateDraft } = useValidatedForm<NewFieldDraft>(
    { label: "", type: "text" },
    (candidate) => validateNewField(candidate, scope.table),
  );
  const availableFields = listAvailableFields(scope);

  function submitDraft(): void {
    if (validateDraft()) onSubmit(createField(draft.label.trim(), draft.type, scope));
  }

  return (
    <>
      <SheetBody>
        <TextField
          label="Field label"
          value={draft.label}
          error={errors.label}
          onChangeText={(label) => updateDraft({ label })}
          enterKeyHint="done"
          autoFocus
        />
        <View className="gap-2">
          <ChipGroup role="radiogroup" label="Field type">
            {FIELD_TYPE_OPTIONS.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                isSelected={value === draft.type}
                onPress={() => updateDraft({ type: value })}
              />
            ))}
          </ChipGroup>
          <Text variant="secondary">
            {FIELD_TYPE_OPTIONS.find(({ value }) => value === draft.type)?.description}
          </Text>
        </View>
        {availableFields.length > 0 && (
          <ChipGroup label="Or add a ready-made field">
            {availableFields.map((field) => (
              <Chip
                key={field.key}
                label={field.label}
                trailingIcon={Plus}
                onPress={() => onSubmit(field)}
              />
            ))}
          </ChipGroup>
        )}
      </SheetBody>
      <Button label="Create field" onPress={submitDraft} className="mx-4 mb-4" />
    </>
  );
}
