import type { DispatchHeader } from "@rockhead/domain/dispatch";
import { Chip } from "@rockhead/ui/chip";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { SelectField } from "@rockhead/ui/select-field";
import { Text } from "@rockhead/ui/text";
import { TextField } from "@rockhead/ui/text-field";
import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";

import { SignatureField } from "../../../components/signature/signature-field";
import { isSameText, matchesSearch, MAX_NAME_LENGTH } from "../../../presentation/text-checks";
import { listRecentValues } from "../dispatch-presentation";
import type { ControllerProps } from "../use-new-dispatch-controller";
import { TestsSheet } from "./tests-sheet";

interface HandoverFormProps extends ControllerProps {
  /** The project's earlier dispatches, newest first. */
  readonly dispatches: readonly DispatchHeader[];
}

interface NameFieldProps {
  readonly label: string;
  readonly value: string;
  readonly error?: string;
  readonly recentValues: readonly string[];
  readonly onChangeText: (text: string) => void;
}

export function HandoverForm({
  controller: { draft, errors, updateDraft },
  dispatches,
}: HandoverFormProps): ReactElement {
  const [isChoosingTests, setIsChoosingTests] = useState(false);

  function openTestsSheet(): void {
    Keyboard.dismiss();
    setIsChoosingTests(true);
  }

  return (
    <ScrollBody>
      <NameField
        label="Laboratory"
        value={draft.laboratory}
        error={errors.laboratory}
        recentValues={listRecentValues(dispatches, "laboratory")}
        onChangeText={(laboratory) => updateDraft({ laboratory })}
      />
      <SelectField
        label="Tests"
        valueText={draft.requestedTests || undefined}
        onPress={openTestsSheet}
      />
      <NameField
        label="Carrier"
        value={draft.carrier}
        recentValues={listRecentValues(dispatches, "carrier")}
        onChangeText={(carrier) => updateDraft({ carrier })}
      />
      <View className="gap-1">
        <SignatureField
          label="Handed over by"
          value={draft.signature}
          onChange={(signature) => updateDraft({ signature })}
        />
        {errors.signature !== undefined && (
          <Text role="alert" variant="label" color="critical">
            {errors.signature}
          </Text>
        )}
      </View>
      {isChoosingTests && (
        <TestsSheet
          title="Tests"
          initialTests={draft.requestedTests}
          onChange={(requestedTests) => updateDraft({ requestedTests })}
          onClose={() => setIsChoosingTests(false)}
        />
      )}
    </ScrollBody>
  );
}

/** Offers the `recentValues` that complete the typed text as chips. */
function NameField({ recentValues, ...fieldProps }: NameFieldProps): ReactElement {
  const { value, onChangeText } = fieldProps;
  const suggestions = recentValues.filter(
    (name) => matchesSearch(name, value) && !isSameText(name, value),
  );
  return (
    <View className="gap-2">
      <TextField autoCapitalize="words" maxLength={MAX_NAME_LENGTH} {...fieldProps} />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => onChangeText(name)} />
          ))}
        </View>
      )}
    </View>
  );
}
