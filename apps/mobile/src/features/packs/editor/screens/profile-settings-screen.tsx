import type { ActivityProfile } from "@rockhead/api-client";
import { formatCount } from "@rockhead/domain/numbers";
import { editProfile, removeProfile, swapItems } from "@rockhead/domain/pack-edits";
import { Button } from "@rockhead/ui/button";
import { TextField } from "@rockhead/ui/text-field";
import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";

import { MissingItemScreen } from "../../../../components/missing-item-screen";
import { filterProblems, hasProblem } from "../../pack-presentation";
import { AddTableSheet } from "../components/add-table-sheet";
import { PROBLEM_BADGE } from "../components/badges";
import { PackProblemNotice } from "../components/draft/pack-problem-notice";
import { EditorFormPage } from "../components/editor-page";
import { OrderedList } from "../components/ordered-list";
import { useOpenEditorRoute, usePackEditor, useRouteProfile } from "../editor-context";

export function ProfileSettingsScreen(): ReactElement {
  const profile = useRouteProfile();
  return profile ? <ProfileSettings profile={profile} /> : <MissingItemScreen itemName="Profile" />;
}

function ProfileSettings({ profile }: { readonly profile: ActivityProfile }): ReactElement {
  const { draft, problems, editPack } = usePackEditor();
  const openRoute = useOpenEditorRoute();
  const [isAdding, setIsAdding] = useState(false);
  const profileCode = profile.code;

  function changeProfile(changes: Partial<ActivityProfile>): void {
    editPack((pack) => editProfile(pack, profileCode, (current) => ({ ...current, ...changes })));
  }

  function removeAndClose(): void {
    editPack((pack) => removeProfile(pack, profileCode), `${profile.name} removed`);
    router.dismissTo(`/packs/${draft.latest.id}/edit`);
  }

  return (
    <EditorFormPage
      title="Profile settings"
      subtitle={profile.name}
      start={
        <>
          <TextField
            label="Activity name"
            value={profile.name}
            onChangeText={(name) => changeProfile({ name })}
          />
          <TextField
            label="Code"
            hint="Locations refer to it, so it can’t change."
            value={profileCode}
            readOnly
          />
          {filterProblems(problems, { kind: "profile", profileCode }).map(({ message }, index) => (
            <PackProblemNotice key={index} message={message} />
          ))}
        </>
      }
      end={
        <>
          <OrderedList
            title="Tables, in the order of the crew’s tabs"
            itemsName="tables"
            items={profile.tables.map(({ key: tableKey, label, fields }) => ({
              key: tableKey,
              title: label,
              subtitle: formatCount(fields.length, "field"),
              badge: hasProblem(problems, { kind: "table", profileCode, tableKey })
                ? PROBLEM_BADGE
                : undefined,
              onPress: () => openRoute("table", { profileCode, tableKey }),
            }))}
            addAction={{ label: "Add table", onPress: () => setIsAdding(true) }}
            onSwap={(...indices) =>
              changeProfile({ tables: swapItems(profile.tables, ...indices) })
            }
          />
          <Button label="Remove profile" icon={Trash} variant="critical" onPress={removeAndClose} />
          {isAdding && <AddTableSheet profile={profile} onClose={() => setIsAdding(false)} />}
        </>
      }
    />
  );
}
