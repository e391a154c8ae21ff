import {
  DESCRIPTION_SLOTS,
  type DescriptionSlotKey,
  resolveDescriptionTerms,
} from "@rockhead/domain/descriptions";
import { formatCount } from "@rockhead/domain/numbers";
import { applyChanges, listPackTables } from "@rockhead/domain/pack-edits";
import { Button } from "@rockhead/ui/button";
import { ChoiceField } from "@rockhead/ui/choice-field";
import { Text } from "@rockhead/ui/text";
import { type ReactElement, useState } from "react";

import { listProfileCodesWithTable } from "../../pack-presentation";
import { EditorFormPage } from "../components/editor-page";
import { TextListEditor } from "../components/field/option-list-editor";
import { usePackEditor } from "../editor-context";

export function TermsScreen(): ReactElement {
  const { pack, editPack } = usePackEditor();
  const [slotKey, setSlotKey] = useState<DescriptionSlotKey>("soil");
  const terms = resolveDescriptionTerms(pack);
  const previewTable = listPackTables(pack).find(({ fields }) =>
    fields.some(({ type }) => type === "description"),
  );

  /** Undefined `slotTerms` restores the standard ones. */
  function setTerms(slotTerms: string[] | undefined, undoMessage?: string): void {
    const descriptionTerms = applyChanges(pack.descriptionTerms ?? {}, { [slotKey]: slotTerms });
    editPack((current) => ({ ...current, descriptionTerms }), undoMessage);
  }

  return (
    <EditorFormPage
      title="Description terms"
      subtitle="The words that crews tap"
      preview={
        previewTable && {
          profileCode: listProfileCodesWithTable(pack, previewTable.key)[0],
          tableKey: previewTable.key,
        }
      }
      start={
        <>
          <ChoiceField
            label="Part of the description"
            options={DESCRIPTION_SLOTS.map(({ key, label }) => ({
              value: key,
              label,
              description: formatCount(terms[key].length, "term"),
            }))}
            value={slotKey}
            onChange={setSlotKey}
          />
          <Text variant="secondary">
            Write each term as it reads mid-sentence. Keep scales in order, so that “soft to firm”
            comes out right.
          </Text>
        </>
      }
      end={
        <>
          <TextListEditor
            key={slotKey}
            title="Terms"
            itemName="term"
            items={terms[slotKey]}
            onChange={setTerms}
          />
          {pack.descriptionTerms?.[slotKey] && (
            <Button
              label="Go back to the standard terms"
              variant="plain"
              size="compact"
              onPress={() => setTerms(undefined, "Standard terms restored")}
            />
          )}
        </>
      }
    />
  );
}
