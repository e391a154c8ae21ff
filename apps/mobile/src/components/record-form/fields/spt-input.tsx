import { calculateSptResult, isSptValue } from "@rockhead/domain/spt";
import { getFieldValue } from "@rockhead/domain/tables";
import { Chip } from "@rockhead/ui/chip";
import { Text } from "@rockhead/ui/text";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useForm, useFormSlice } from "../state/form-context";
import { getIncrementTexts, getPenetrationInputId } from "../state/form-inputs";
import type { FieldProps } from "./field-props";
import { SptIncrement } from "./spt-increment";

const SEATING_INDEXES = [0, 1];
const TEST_INDEXES = [2, 3, 4, 5];

export function SptInput({ field }: FieldProps): ReactElement {
  const form = useForm();
  const [showsPenetration, setShowsPenetration] = useState(() =>
    getIncrementTexts(form.state.getState(), field).some(({ penetration }) => penetration !== ""),
  );

  function startShortDrive(): void {
    const lastDrivenIndex = getIncrementTexts(form.state.getState(), field)
      .map(({ blows }) => blows !== "")
      .lastIndexOf(true);
    setShowsPenetration(true);
    if (lastDrivenIndex >= 0) form.setActiveInput(getPenetrationInputId(field, lastDrivenIndex));
  }

  function renderIncrement(index: number): ReactElement {
    return (
      <SptIncrement key={index} field={field} index={index} showsPenetration={showsPenetration} />
    );
  }

  return (
    <View role="group" aria-label={field.label} className="gap-2">
      <View className="-mx-1 flex-row items-end">
        {SEATING_INDEXES.map(renderIncrement)}
        {!showsPenetration && (
          <View className="w-1/2 items-end p-1">
            <Chip label="Short drive…" onPress={startShortDrive} />
          </View>
        )}
      </View>
      <View className="-mx-1 flex-row items-end">{TEST_INDEXES.map(renderIncrement)}</View>
      <SptResultCard field={field} />
    </View>
  );
}

function SptResultCard({ field }: FieldProps): ReactElement {
  const result = useFormSlice(({ evaluation }) => {
    const value = getFieldValue(evaluation.values, field.key);
    return isSptValue(value) ? calculateSptResult(value) : undefined;
  });
  const nValue = result?.nValue ?? null;
  return (
    <View className="min-h-16 flex-row items-center gap-4 rounded-2xl border border-border bg-card px-4 py-2">
      {nValue === null ? (
        <Text variant="heading" color="muted-foreground" className="max-w-1/2">
          {result?.shortText ?? "No N yet"}
        </Text>
      ) : (
        <Text variant="title">{`N = ${nValue}`}</Text>
      )}
      <Text variant="secondary" className="flex-1 text-right">
        {result?.reportText ?? "Blows for each 75 mm"}
      </Text>
    </View>
  );
}
