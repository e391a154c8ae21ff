import { CheckableRow } from "@rockhead/ui/checkable-row";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useForm, useFormSlice } from "../state/form-context";

export function BoundaryOffer(): ReactElement | null {
  const form = useForm();
  const title = useFormSlice(({ evaluation }) =>
    evaluation.boundaryMoves.map(({ label }) => label).join(". "),
  );
  const movesNeighbors = useFormSlice(({ entries }) => entries.movesNeighbors);
  if (title === "") return null;
  return (
    <View className="overflow-hidden rounded-xl border border-border bg-card">
      <CheckableRow
        role="checkbox"
        title={title}
        isChecked={movesNeighbors}
        onChange={(isChecked) => form.setMovesNeighbors(isChecked)}
      />
    </View>
  );
}
