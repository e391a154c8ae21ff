import type { Invitation } from "@rockhead/api-client";
import { formatCount } from "@rockhead/domain/numbers";
import { ActionBar } from "@rockhead/ui/action-bar";
import { Button } from "@rockhead/ui/button";
import { CardGrid } from "@rockhead/ui/card-grid";
import { EmptyState } from "@rockhead/ui/empty-state";
import { Screen } from "@rockhead/ui/screen";
import { SearchField } from "@rockhead/ui/search-field";
import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { ConnectionRequiredNotice } from "../../components/connection-required-notice";
import { ScreenLoader } from "../../components/screen-loader";
import { joinDetails } from "../../presentation/details";
import { type Organization, useOrganization } from "../../queries/organization";
import { navigateBack } from "../../services/navigate-back";
import { InvitationCard, MemberCard } from "./components/crew-cards";
import { InvitationSheet } from "./components/invitation-sheet";
import { isInvitation, listCrewEntries } from "./crew-presentation";

const MAX_ENTRIES_WITHOUT_SEARCH = 8;

export function CrewScreen(): ReactElement {
  return (
    <ScreenLoader title="Crew" query={useOrganization()}>
      {(organization) => <CrewList organization={organization} />}
    </ScreenLoader>
  );
}

function CrewList({ organization }: { readonly organization: Organization }): ReactElement {
  const { members, invitations, projects } = organization;
  const [searchText, setSearchText] = useState("");
  const [openInvitation, setOpenInvitation] = useState<Invitation | null>(null);
  const entries = listCrewEntries(organization, searchText);
  const isSearchable = members.length + invitations.length > MAX_ENTRIES_WITHOUT_SEARCH;
  const subtitle = joinDetails(
    formatCount(members.filter(({ isActive }) => isActive).length, "person", "people"),
    invitations.length > 0 && `${invitations.length} invited`,
  );

  return (
    <Screen title="Crew" subtitle={subtitle} onBack={navigateBack}>
      <View className="gap-2 px-4 pb-1">
        <ConnectionRequiredNotice />
        {(isSearchable || searchText !== "") && (
          <SearchField
            label="Search by name or e-mail"
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </View>
      {entries.length > 0 ? (
        <CardGrid
          items={entries}
          getKey={({ id }) => id}
          renderCard={(entry) =>
            isInvitation(entry) ? (
              <InvitationCard entry={entry} projects={projects} onPress={setOpenInvitation} />
            ) : (
              <MemberCard
                entry={entry}
                projects={projects}
                onPress={({ id }) => router.push(`/crew/${id}`)}
              />
            )
          }
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title="Nobody matches"
          message="Try fewer letters."
          action={{ label: "Show everyone", onPress: () => setSearchText("") }}
        />
      )}
      <ActionBar>
        <Button
          label="Invite someone"
          icon={UserPlus}
          onPress={() => router.push("/crew/invite")}
          className="flex-1"
        />
      </ActionBar>
      {openInvitation && (
        <InvitationSheet
          invitation={openInvitation}
          projects={projects}
          onClose={() => setOpenInvitation(null)}
        />
      )}
    </Screen>
  );
}
