import { findLocationTypeName } from "@rockhead/domain/packs";
import { Text } from "@rockhead/ui/text";
import { TextField } from "@rockhead/ui/text-field";
import type { ReactElement } from "react";

import { MAX_NAME_LENGTH } from "../../../../presentation/text-checks";
import { EditorFormPage } from "../components/editor-page";
import { TextListEditor } from "../components/field/option-list-editor";
import { usePackEditor } from "../editor-context";

export function PackSettingsScreen(): ReactElement {
  const { pack, editPack } = usePackEditor();
  return (
    <EditorFormPage
      title="Pack settings"
      start={
        <TextField
          label="Pack name"
          hint="Crews see it on each project that uses the pack."
          value={pack.name}
          error={pack.name.trim() === "" ? "Give the pack a name." : undefined}
          onChangeText={(name) => editPack((current) => ({ ...current, name }))}
          maxLength={MAX_NAME_LENGTH}
        />
      }
      end={
        <>
          <TextListEditor
            title="Types offered for a new location"
            itemName="location type"
            items={pack.locationTypes ?? []}
            describeCode={(code) => findLocationTypeName(pack, code)}
            onChange={(locationTypes, undoMessage) =>
              editPack((current) => ({ ...current, locationTypes }), undoMessage)
            }
          />
          <Text variant="secondary">
            A type takes its name from the profile or Method option with the same code. While this
            list is empty, the profiles’ codes are offered.
          </Text>
        </>
      }
    />
  );
}
