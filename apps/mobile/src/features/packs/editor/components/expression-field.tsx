import type { FieldDef } from "@rockhead/api-client";
import { Chip } from "@rockhead/ui/chip";
import { Icon } from "@rockhead/ui/icon";
import { TextField } from "@rockhead/ui/text-field";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";

import {
  type ExpressionToken,
  FUNCTION_TOKENS,
  insertToken,
  listFieldTokens,
  listOperatorTokens,
  listOptionTokens,
  type TextSelection,
} from "../../expression-input";

export interface ExpressionFieldProps {
  readonly label: string;
  readonly hint?: string;
  readonly value: string;
  readonly error: string | null | undefined;
  /** The fields that the expression can refer to. */
  readonly fields: readonly FieldDef[];
  /** Offers comparisons before arithmetic. */
  readonly isCondition?: boolean;
  readonly onChange: (expression: string) => void;
}

export function ExpressionField({
  label,
  hint,
  value,
  error,
  fields,
  isCondition = false,
  onChange,
}: ExpressionFieldProps): ReactElement {
  const [selection, setSelection] = useState<TextSelection | null>(null);
  const isBlank = value.trim() === "";

  function selectToken({ text }: ExpressionToken): void {
    const result = insertToken(value, selection, text);
    setSelection(result.selection);
    onChange(result.expression);
  }

  return (
    <View className="gap-2">
      <TextField
        label={label}
        hint={hint}
        value={value}
        error={isBlank ? undefined : (error ?? undefined)}
        onChangeText={onChange}
        onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
        trailing={
          <View className="w-9 self-start pt-3">
            {!isBlank && !error && <Icon glyph={CircleCheck} size={22} color="success" />}
          </View>
        }
        multiline
        submitBehavior="blurAndSubmit"
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
      />
      <TokenRow label="Fields" tokens={listFieldTokens(fields)} onSelect={selectToken} />
      <TokenRow label="Signs" tokens={listOperatorTokens(isCondition)} onSelect={selectToken} />
      <TokenRow label="Functions" tokens={FUNCTION_TOKENS} onSelect={selectToken} />
      <TokenRow label="Options" tokens={listOptionTokens(value, fields)} onSelect={selectToken} />
    </View>
  );
}

interface TokenRowProps {
  readonly label: string;
  readonly tokens: readonly ExpressionToken[];
  readonly onSelect: (token: ExpressionToken) => void;
}

function TokenRow({ label, tokens, onSelect }: TokenRowProps): ReactElement | null {
  if (tokens.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="group" aria-label={label} className="flex-row gap-2">
        {tokens.map((token) => (
          <Chip key={token.text} label={token.label} onPress={() => onSelect(token)} />
        ))}
      </View>
    </ScrollView>
  );
}
