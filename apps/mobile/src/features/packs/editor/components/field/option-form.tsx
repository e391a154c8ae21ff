import type { PicklistOption } from "@rockhead/domain/pack-edits";
import { capitalizeText } from "@rockhead/domain/text";
import { Button } from "@rockhead/ui/button";
import { SheetBody } from "@rockhead/ui/sheet";
import { TextField } from "@rockhead/ui/text-field";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import { type ReactElement, useRef, useState } from "react";
import { type TextInput, View } from "react-native";

import { useValidatedForm } from "../../../../../components/forms/use-validated-form";
import { normalizeOption, validateOption } from "../../../item-forms";

interface OptionFormProps {
  readonly itemName: string;
  readonly hasCode: boolean;
  /** Undefined for a new option. */
  readonly option: PicklistOption | undefined;
  readonly otherOptions: readonly PicklistOption[];
  readonly onSave: (option: PicklistOption) => void;
  readonly onRemove: (option: PicklistOption) => void;
  readonly onClose: () => void;
}

export function OptionForm({
  itemName,
  hasCode,
  option,
  otherOptions,
  onSave,
  onRemove,
  onClose,
}: OptionFormProps): ReactElement {
  const form = useValidatedForm(
    { label: option?.label ?? "", code: hasCode && option ? option.code : "" },
    (draft) => validateOption(draft, otherOptions),
  );
  const [lastAddedLabel, setLastAddedLabel] = useState("");
  const labelRef = useRef<TextInput>(null);

  function saveOption(): boolean {
    if (!form.validateDraft()) return false;
    onSave(normalizeOption(form.draft));
    return true;
  }

  function saveAndClose(): void {
    if (!form.isDirty || saveOption()) onClose();
  }

  function saveAndOpenNext(): void {
    if (!saveOption()) return;
    setLastAddedLabel(form.draft.label.trim());
    form.resetDraft();
    labelRef.current?.focus();
  }

  const submitProps = {
    submitBehavior: "submit",
    onSubmitEditing: option ? saveAndClose : saveAndOpenNext,
  } as const;
  return (
    <SheetBody>
      <TextField
        ref={labelRef}
        label={capitalizeText(itemName)}
        hint={lastAddedLabel && `Added ${lastAddedLabel}.`}
        value={form.draft.label}
        error={form.errors.label}
        onChangeText={(label) => form.updateDraft({ label })}
        autoCapitalize={hasCode ? "sentences" : "none"}
        autoFocus={!option}
        {...submitProps}
      />
      {hasCode && (
        <TextField
          label="Code"
          placeholder="The same as the option"
          hint="Stored and exported in its place. Older records keep the code they were saved with."
          value={form.draft.code}
          error={form.errors.code}
          onChangeText={(code) => form.updateDraft({ code })}
          autoCapitalize="characters"
          autoCorrect={false}
          {...submitProps}
        />
      )}
      {option ? (
        <View className="flex-row gap-2">
          <Button
            label="Remove"
            variant="critical"
            onPress={() => {
              onRemove(option);
              onClose();
            }}
            className="min-w-30"
          />
          <Button label="Save" onPress={saveAndClose} className="flex-1" />
        </View>
      ) : (
        <View className="flex-row gap-2">
          <Button label="Save" variant="soft" onPress={saveAndClose} className="min-w-30" />
          <Button
            label="Save & next"
            icon={ArrowDown}
            onPress={saveAndOpenNext}
            className="flex-1"
          />
        </View>
      )}
    </SheetBody>
  );
}
