import type { DescriptionSlotKey, DescriptionTerms } from "./default-terms";
import { DESCRIPTION_SLOTS, type DescriptionSlot, type Selection } from "./slots";

/** Terms that differ only in such a word exclude each other, as "sandy" and "very sandy" do. */
const QUALIFIER_PATTERN = /^(slightly|very|thinly|thickly|slight|strong) /;

export function toggleSelection(
  selection: Selection,
  slotKey: DescriptionSlotKey,
  term: string,
  terms: DescriptionTerms,
): Selection {
  const mode = DESCRIPTION_SLOTS.find((slot) => slot.key === slotKey)?.mode ?? "single";
  const changes =
    mode === "principal"
      ? { soil: [], rock: [], [slotKey]: [term] }
      : { [slotKey]: toggleTerm(selection[slotKey] ?? [], term, mode, terms[slotKey]) };
  return removeInapplicableSlots({ ...selection, ...changes });
}

export function removeInapplicableSlots(selection: Selection): Selection {
  const slots = DESCRIPTION_SLOTS.filter((slot) => slot.isApplicable(selection));
  return Object.fromEntries(slots.map(({ key }) => [key, selection[key] ?? []]));
}

function toggleTerm(
  selectedTerms: readonly string[],
  term: string,
  mode: DescriptionSlot["mode"],
  scale: readonly string[],
): string[] {
  if (selectedTerms.includes(term)) return selectedTerms.filter((other) => other !== term);
  if (mode === "multiple") {
    const stem = term.replace(QUALIFIER_PATTERN, "");
    return [
      ...selectedTerms.filter((other) => other.replace(QUALIFIER_PATTERN, "") !== stem),
      term,
    ];
  }
  const [firstTerm] = selectedTerms;
  if (mode === "single" || firstTerm === undefined || selectedTerms.length > 1) return [term];
  const distance = scale.indexOf(term) - scale.indexOf(firstTerm);
  if (mode === "adjacentRange" && Math.abs(distance) > 1) return [term];
  return distance > 0 ? [firstTerm, term] : [term, firstTerm];
}
