import type { CrewMember, Invitation } from "@rockhead/api-client";
import { EmptyState } from "@rockhead/ui/empty-state";
import { SearchField } from "@rockhead/ui/search-field";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useState } from "react";
import { FlatList, View } from "react-native";

import type { Organization } from "../../../queries/organization";
import { isInvitation, listCrewEntries } from "../crew-presentation";
import { InvitationCard, MemberCard } from "./crew-cards";

const MAX_ENTRIES_WITHOUT_SEARCH = 8;

interface CrewListProps {
  readonly organization: Organization;
  readonly selectedMemberId: string | undefined;
  readonly onMemberPress: (member: CrewMember) => void;
  readonly onInvitationPress: (invitation: Invitation) => void;
}

export function CrewList({
  organization,
  selectedMemberId,
  onMemberPress,
  onInvitationPress,
}: CrewListProps): ReactElement {
  const { members, invitations, projects } = organization;
  const [searchText, setSearchText] = useState("");
  const entries = listCrewEntries(organization, searchText);
  const isSearchable = members.length + invitations.length > MAX_ENTRIES_WITHOUT_SEARCH;

  return (
    <>
      {(isSearchable || searchText !== "") && (
        <View className="px-4 pb-2">
          <SearchField
            label="Search by name or e-mail"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      {entries.length > 0 ? (
        <FlatList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) =>
            isInvitation(item) ? (
              <InvitationCard entry={item} projects={projects} onPress={onInvitationPress} />
            ) : (
              <MemberCard
                entry={item}
                projects={projects}
                isSelected={item.id === selectedMemberId}
                onPress={onMemberPress}
              />
            )
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerClassName="gap-2 px-4 pb-safe-offset-4"
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title="Nobody matches"
          message="Try fewer letters."
          action={{ label: "Show everyone", onPress: () => setSearchText("") }}
        />
      )}
    </>
  );
}
