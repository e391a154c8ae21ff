import { getTextValue } from "@rockhead/domain/tables";
import type { Finding } from "@rockhead/domain/validation";
import { Chip } from "@rockhead/ui/chip";
import { ChipGroup } from "@rockhead/ui/chip-group";
import { TextField } from "@rockhead/ui/text-field";
import { type ReactElement, useState } from "react";

import { useInputFocus } from "../fields/use-input-focus";
import { listSuggestedReasons } from "../form-presentation";
import { useForm, useFormSlice } from "../state/form-context";

const MAX_REASON_LENGTH = 200;

export function ReasonPicker({ finding }: { readonly finding: Finding }): ReactElement {
  const { ruleId, fieldKey } = finding;
  const inputId = `${fieldKey}/reason/${ruleId}`;
  const form = useForm();
  const focusProps = useInputFocus(inputId);
  const reason = useFormSlice(({ entries }) => getTextValue(entries.reasons, ruleId) ?? "");
  const suggestions = listSuggestedReasons(useFormSlice(({ source }) => source.recentRecords));
  const [isCustom, setIsCustom] = useState(reason !== "" && !suggestions.includes(reason));

  function selectSuggestion(suggestion: string): void {
    setIsCustom(false);
    form.setReason(ruleId, suggestion);
    if (isCustom) form.clearFocus();
  }

  function startCustomReason(): void {
    setIsCustom(true);
    if (!isCustom) form.setReason(ruleId, "");
    form.setActiveInput(inputId);
  }

  return (
    <>
      <ChipGroup role="radiogroup" label="Reason for saving anyway">
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            role="radio"
            label={suggestion}
            isSelected={!isCustom && suggestion === reason}
            onPress={() => selectSuggestion(suggestion)}
          />
        ))}
        <Chip role="radio" label="Other…" isSelected={isCustom} onPress={startCustomReason} />
      </ChipGroup>
      {isCustom && (
        <TextField
          {...focusProps}
          label="Your reason"
          enterKeyHint="next"
          maxLength={MAX_REASON_LENGTH}
          value={reason}
          onChangeText={(text) => form.setReason(ruleId, text)}
        />
      )}
    </>
  );
}
