import { ActionBar } from "@rockhead/ui/action-bar";
import { Button } from "@rockhead/ui/button";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { Screen } from "@rockhead/ui/screen";
import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { ConnectionRequiredNotice } from "../../components/connection-required-notice";
import { DiscardGuard } from "../../components/forms/discard-guard";
import { ScreenLoader } from "../../components/screen-loader";
import { type Organization, useOrganization } from "../../queries/organization";
import { navigateBack } from "../../services/navigate-back";
import { useIsOnline } from "../../services/use-is-online";
import { CrewList } from "./components/crew-list";
import { InvitationSheet } from "./components/invitation-sheet";
import { MemberPane } from "./components/member-pane";
import { describeCrewSize } from "./crew-presentation";
import { useMemberPaneController } from "./use-member-pane-controller";

const INVITE_ACTION = {
  label: "Invite someone",
  icon: UserPlus,
  onPress: () => router.push("/crew/invite"),
};

interface CrewOverviewProps {
  readonly organization: Organization;
  readonly onRefresh: () => void;
}

export function CrewScreen(): ReactElement {
  const query = useOrganization();
  return (
    <ScreenLoader title="Crew" query={query}>
      {(organization) => (
        <CrewOverview organization={organization} onRefresh={() => void query.refetch()} />
      )}
    </ScreenLoader>
  );
}

function CrewOverview({ organization, onRefresh }: CrewOverviewProps): ReactElement {
  const { members, invitations, projects } = organization;
  const isOnline = useIsOnline();
  const isPhone = usePaneCount() === 1;
  // Held here, so that unsaved changes survive a rotation that hides the pane.
  const memberPane = useMemberPaneController(members);
  const [invitationId, setInvitationId] = useState<string | null>(null);
  const invitation = invitations.find(({ id }) => id === invitationId);

  function openMember(memberId: string): void {
    if (isPhone) router.push(`/crew/${memberId}`);
    else memberPane?.selectMember(memberId);
  }

  function openInvitation(id: string): void {
    setInvitationId(id);
    // The server may have sent the invitation's mail since the list was fetched.
    onRefresh();
  }

  return (
    <Screen
      title="Crew"
      subtitle={describeCrewSize(organization)}
      onBack={navigateBack}
      headerActions={!isPhone && <Button {...INVITE_ACTION} size="compact" className="mr-2" />}
    >
      {!isOnline && (
        <View className="px-4 pb-2">
          <ConnectionRequiredNotice />
        </View>
      )}
      <View className="flex-1 flex-row">
        <View className={isPhone ? "flex-1" : "w-96"}>
          <CrewList
            organization={organization}
            selectedMemberId={isPhone ? undefined : memberPane?.member.id}
            onMemberPress={({ id }) => openMember(id)}
            onInvitationPress={({ id }) => openInvitation(id)}
          />
        </View>
        {!isPhone && memberPane && <MemberPane controller={memberPane} projects={projects} />}
      </View>
      {isPhone && (
        <ActionBar>
          <Button {...INVITE_ACTION} className="flex-1" />
        </ActionBar>
      )}
      {invitation && (
        <InvitationSheet
          invitation={invitation}
          projects={projects}
          onClose={() => setInvitationId(null)}
        />
      )}
      {memberPane && <DiscardGuard isActive={memberPane.isDirty && !memberPane.isSaving} />}
    </Screen>
  );
}
