import type { ReactElement } from "react";

import { MissingItemScreen } from "../../../../components/missing-item-screen";
import { describeProfile } from "../../pack-presentation";
import { EditorPage } from "../components/editor-page";
import { ProfilePane } from "../components/profile-pane";
import { toTableParams, useSelectedProfile, useSelectedTableScope } from "../editor-context";

export function ProfileScreen(): ReactElement {
  const profile = useSelectedProfile();
  const scope = useSelectedTableScope();
  if (!profile) return <MissingItemScreen itemName="Profile" />;
  return (
    <EditorPage
      title={profile.name}
      subtitle={describeProfile(profile)}
      preview={scope && toTableParams(scope)}
    >
      <ProfilePane profile={profile} />
    </EditorPage>
  );
}
