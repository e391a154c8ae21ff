import type { ActivityProfile } from "@rockhead/api-client";
import { addProfile, swapItems } from "@rockhead/domain/pack-edits";
import { Badge } from "@rockhead/ui/badge";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { Sheet } from "@rockhead/ui/sheet";
import Settings2 from "lucide-react-native/icons/settings-2";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import TextQuote from "lucide-react-native/icons/text-quote";
import { type ReactElement, useState } from "react";

import { useServices } from "../../../../services/app-context";
import { describeProfile, describeRuleCounts, hasProblem } from "../../pack-presentation";
import { useOpenEditorRoute, usePackEditor, useSelectedProfile } from "../editor-context";
import { PROBLEM_BADGE } from "./badges";
import { OrderedList } from "./ordered-list";
import { ProfilePicker } from "./profile-picker";

export function PackOutline(): ReactElement {
  const { pack, problems } = usePackEditor();
  const openRoute = useOpenEditorRoute();
  return (
    <>
      <ProfileList />
      <ListGroup title="Checks">
        <ListRow
          icon={ShieldCheck}
          title="Rules"
          subtitle={describeRuleCounts(pack.rules)}
          trailing={hasProblem(problems, { kind: "rule" }) && <Badge {...PROBLEM_BADGE} />}
          hasChevron
          onPress={() => openRoute("rules")}
        />
      </ListGroup>
      <ListGroup title="Pack">
        <ListRow
          icon={Settings2}
          title="Pack settings"
          subtitle="Name and location types"
          onPress={() => openRoute("settings")}
        />
        <ListRow
          icon={TextQuote}
          title="Description terms"
          subtitle="Words for soil and rock"
          onPress={() => openRoute("terms")}
        />
      </ListGroup>
    </>
  );
}

function ProfileList(): ReactElement {
  const { pack, problems, selection, setSelection, editPack } = usePackEditor();
  const { generateId } = useServices();
  const openRoute = useOpenEditorRoute();
  const selectedProfile = useSelectedProfile();
  const isPhone = usePaneCount() === 1;
  const [isAdding, setIsAdding] = useState(false);

  function selectProfile({ code }: ActivityProfile): void {
    setSelection({ ...selection, profileCode: code });
    if (isPhone) openRoute("profile");
  }

  function appendProfile(profile: ActivityProfile): void {
    setIsAdding(false);
    editPack((current) => addProfile(current, profile, generateId));
    if (!isPhone || profile.tables.length === 0) selectProfile(profile);
  }

  return (
    <>
      <OrderedList
        title="Activity profiles"
        itemsName="profiles"
        items={pack.profiles.map((profile) => ({
          key: profile.code,
          title: profile.name,
          subtitle: describeProfile(profile),
          badge: hasProblem(problems, { profileCode: profile.code }) ? PROBLEM_BADGE : undefined,
          isSelected: !isPhone && profile === selectedProfile,
          onPress: () => selectProfile(profile),
        }))}
        addAction={{ label: "Add profile", onPress: () => setIsAdding(true) }}
        onSwap={(...indices) =>
          editPack((current) => ({ ...current, profiles: swapItems(current.profiles, ...indices) }))
        }
      />
      {isAdding && (
        <Sheet title="New activity profile" onClose={() => setIsAdding(false)}>
          <ProfilePicker pack={pack} onSelect={appendProfile} />
        </Sheet>
      )}
    </>
  );
}
