import { getDepths } from "@rockhead/domain/records";
import { Button } from "@rockhead/ui/button";
import { TextField } from "@rockhead/ui/text-field";
import Copy from "lucide-react-native/icons/copy";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { FieldProps } from "../fields/field-props";
import { useInputFocus, useIsInputActive } from "../fields/use-input-focus";
import { useFieldSeverity, useForm, useFormSlice } from "../state/form-context";
import { getInputText } from "../state/form-inputs";
import { CopySheet } from "./copy-sheet";
import type { CopyRequest } from "./copy-sources";
import { SuggestionChips } from "./suggestion-chips";

export function DescriptionInput({ field }: FieldProps): ReactElement {
  const form = useForm();
  const focusProps = useInputFocus(field.key);
  const isActive = useIsInputActive(field.key);
  const severity = useFieldSeverity(field);
  const text = useFormSlice((state) => getInputText(state, field));
  const [copyRequest, setCopyRequest] = useState<CopyRequest | null>(null);
  const setText = (nextText: string): void => form.setText(field.key, nextText);

  function openCopySheet(): void {
    const { source, evaluation } = form.state.getState();
    form.clearFocus();
    setCopyRequest({
      locationId: source.location.id,
      tableKey: source.table.key,
      fieldKey: field.key,
      top: getDepths(source.table, evaluation.values).top,
      depthUnit: source.depthUnit,
    });
  }

  return (
    <View className="gap-2">
      <TextField
        {...focusProps}
        multiline
        label={field.label}
        severity={severity}
        placeholder="Tap words or type"
        enterKeyHint="next"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        trailing={
          // Offered only while the field is blank, so that a copy never replaces typed text.
          text === "" && (
            <Button
              variant="soft"
              size="compact"
              label="Copy…"
              icon={Copy}
              className="mr-3"
              onPress={openCopySheet}
            />
          )
        }
      />
      {isActive && <SuggestionChips field={field} text={text} onChangeText={setText} />}
      {copyRequest && (
        <CopySheet request={copyRequest} onCopy={setText} onClose={() => setCopyRequest(null)} />
      )}
    </View>
  );
}
