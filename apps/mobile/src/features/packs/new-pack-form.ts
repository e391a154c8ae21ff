import type { PackSummary } from "@rockhead/api-client";
import { createPackName } from "@rockhead/domain/packs";
import type { Option } from "@rockhead/ui/option-sheet";

import type { FormErrors } from "../../components/forms/use-validated-form";
import { describePackStatus } from "../../presentation/packs";
import { isSameText } from "../../presentation/text-checks";

export const STANDARD_SOURCE = "standard";
export const BLANK_SOURCE = "blank";

export interface NewPackDraft {
  /** `STANDARD_SOURCE`, `BLANK_SOURCE` or the id of the pack to copy. */
  readonly source: string;
  /** Null until the admin types a name. */
  readonly name: string | null;
}

export function listSourceOptions(packs: readonly PackSummary[]): Option[] {
  return [
    {
      value: STANDARD_SOURCE,
      label: "UK standard",
      description: "Boreholes and pits, ready to publish and to export as AGS",
    },
    { value: BLANK_SOURCE, label: "Blank pack", description: "Add only the activities you need" },
    ...packs.map((pack) => ({
      value: pack.id,
      label: `Copy of ${pack.name}`,
      description: describePackStatus(pack),
    })),
  ];
}

/** The typed name, or else one that suits the source and that no other pack has. */
export function getPackName({ source, name }: NewPackDraft, packs: readonly PackSummary[]): string {
  if (name !== null) return name;
  if (source === BLANK_SOURCE) return "";
  const baseName = listSourceOptions(packs).find(({ value }) => value === source)?.label ?? "";
  return createPackName(
    baseName,
    packs.map((pack) => pack.name),
  );
}

export function validateNewPack(
  draft: NewPackDraft,
  packs: readonly PackSummary[],
): FormErrors<NewPackDraft> {
  const name = getPackName(draft, packs);
  if (name.trim() === "") return { name: "Give the pack a name." };
  const isInUse = packs.some((pack) => isSameText(pack.name, name));
  return isInUse ? { name: "Another pack already has this name." } : {};
}
