import type { ActivityProfile, PackDefinition } from "@rockhead/api-client";
import { listAvailableProfiles } from "@rockhead/domain/pack-edits";
import { findProfile } from "@rockhead/domain/tables";
import { Button } from "@rockhead/ui/button";
import { Chip } from "@rockhead/ui/chip";
import { ChipGroup } from "@rockhead/ui/chip-group";
import { Icon } from "@rockhead/ui/icon";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { SheetBody } from "@rockhead/ui/sheet";
import { TextField } from "@rockhead/ui/text-field";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";

import { useValidatedForm } from "../../../../components/forms/use-validated-form";
import { validateNewProfile } from "../../item-forms";
import { describeProfile } from "../../pack-presentation";

interface ProfilePickerProps {
  readonly pack: PackDefinition;
  readonly onSelect: (profile: ActivityProfile) => void;
}

export function ProfilePicker({ pack, onSelect }: ProfilePickerProps): ReactElement {
  const availableProfiles = listAvailableProfiles(pack);
  const [isCustom, setIsCustom] = useState(availableProfiles.length === 0);

  if (isCustom) return <CustomProfileForm pack={pack} onSelect={onSelect} />;
  return (
    <SheetBody>
      <ListGroup title="Ready-made profiles">
        {availableProfiles.map((profile) => (
          <ListRow
            key={profile.code}
            title={profile.name}
            subtitle={describeProfile(profile)}
            trailing={<Icon glyph={Plus} color="primary" />}
            onPress={() => onSelect(profile)}
          />
        ))}
      </ListGroup>
      <Button label="Make your own" variant="soft" onPress={() => setIsCustom(true)} />
    </SheetBody>
  );
}

function CustomProfileForm({ pack, onSelect }: ProfilePickerProps): ReactElement {
  const { draft, errors, updateDraft, validateDraft } = useValidatedForm(
    { name: "", code: "", sourceCode: "" },
    (candidate) => validateNewProfile(candidate, pack),
  );

  function submitDraft(): void {
    const tables = findProfile(pack, draft.sourceCode)?.tables ?? [];
    if (validateDraft()) onSelect({ name: draft.name.trim(), code: draft.code.trim(), tables });
  }

  return (
    <>
      <SheetBody>
        <TextField
          label="Activity name"
          placeholder="Sonic drilling"
          value={draft.name}
          error={errors.name}
          onChangeText={(name) => updateDraft({ name })}
          autoFocus
        />
        <TextField
          label="Code"
          placeholder="SNC"
          hint="Locations refer to it, so it can’t change later."
          value={draft.code}
          error={errors.code}
          onChangeText={(code) => updateDraft({ code })}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {pack.profiles.length > 0 && (
          <ChipGroup role="radiogroup" label="Copy the tables of">
            {[{ code: "", name: "None" }, ...pack.profiles].map(({ code, name }) => (
              <Chip
                key={code}
                role="radio"
                label={name}
                isSelected={code === draft.sourceCode}
                onPress={() => updateDraft({ sourceCode: code })}
              />
            ))}
          </ChipGroup>
        )}
      </SheetBody>
      <Button label="Create profile" onPress={submitDraft} className="mx-4 mb-4" />
    </>
  );
}
