import {
  type DescriptionChipGroup,
  type DescriptionSlotKey,
  resolveDescriptionTerms,
  toggleDescriptionTerm,
} from "@rockhead/domain/descriptions";
import { Chip } from "@rockhead/ui/chip";
import { ChipGroup } from "@rockhead/ui/chip-group";
import { memo, type ReactElement, useState } from "react";

import type { FieldProps } from "../fields/field-props";
import { useForm } from "../state/form-context";
import { getInputText } from "../state/form-inputs";

const DEFAULT_COLLAPSED_CHIP_COUNT = 6;
const COLLAPSED_CHIP_COUNTS: Partial<Record<DescriptionSlotKey, number>> = {
  soil: 5,
  rock: 5,
};

interface TermChipsProps extends FieldProps {
  readonly group: DescriptionChipGroup;
}

export const TermChips = memo(function TermChips({ field, group }: TermChipsProps): ReactElement {
  const form = useForm();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedCount = COLLAPSED_CHIP_COUNTS[group.slotKey] ?? DEFAULT_COLLAPSED_CHIP_COUNT;
  const chips = group.chips.filter(
    ({ isSelected }, index) => isExpanded || isSelected || index < collapsedCount,
  );

  function toggleTerm(term: string): void {
    const state = form.state.getState();
    const terms = resolveDescriptionTerms(state.source.pack);
    form.setText(
      field.key,
      toggleDescriptionTerm(getInputText(state, field), group.slotKey, term, terms),
    );
    form.clearFocus();
  }

  return (
    <ChipGroup label={group.label}>
      {chips.map(({ term, label, isSelected }) => (
        <Chip
          key={term}
          role="checkbox"
          label={label}
          isSelected={isSelected}
          onPress={() => toggleTerm(term)}
        />
      ))}
      {chips.length < group.chips.length && (
        <Chip label="More…" onPress={() => setIsExpanded(true)} />
      )}
    </ChipGroup>
  );
}, arePropsEqual);

/** `group` is a new object after each keystroke, but seldom a different one. */
function arePropsEqual(previous: TermChipsProps, next: TermChipsProps): boolean {
  return (
    previous.field === next.field && JSON.stringify(previous.group) === JSON.stringify(next.group)
  );
}
