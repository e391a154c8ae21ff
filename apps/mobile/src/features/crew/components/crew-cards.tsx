import type { CrewMember, Invitation, Project } from "@rockhead/api-client";
import { Badge, type BadgeProps } from "@rockhead/ui/badge";
import { Card } from "@rockhead/ui/card";
import { Icon } from "@rockhead/ui/icon";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useServices } from "../../../services/app-context";
import { useSession } from "../../../services/session-context";
import { describeAssignment, getInitials, isInvitationExpired } from "../crew-presentation";

interface CrewCardProps<Entry> {
  readonly entry: Entry;
  readonly projects: readonly Project[];
  readonly onPress: (entry: Entry) => void;
}

interface PersonCardProps {
  readonly title: string;
  readonly subtitle: string;
  /** Undefined for someone who has only been invited. */
  readonly initials?: string;
  readonly badge?: BadgeProps;
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

export function MemberCard({
  entry,
  projects,
  isSelected,
  onPress,
}: CrewCardProps<CrewMember> & { readonly isSelected: boolean }): ReactElement {
  const { user } = useSession();
  return (
    <PersonCard
      title={entry.id === user.id ? `${entry.displayName} (you)` : entry.displayName}
      subtitle={describeAssignment(entry, projects)}
      initials={getInitials(entry.displayName)}
      badge={entry.isActive ? undefined : { label: "Deactivated" }}
      isSelected={isSelected}
      onPress={() => onPress(entry)}
    />
  );
}

export function InvitationCard({
  entry,
  projects,
  onPress,
}: CrewCardProps<Invitation>): ReactElement {
  const isExpired = isInvitationExpired(entry, useServices().clock.getCurrentTime());
  return (
    <PersonCard
      title={entry.email}
      subtitle={describeAssignment(entry, projects)}
      badge={isExpired ? { label: "Expired" } : { label: "Invited", tone: "info" }}
      onPress={() => onPress(entry)}
    />
  );
}

function PersonCard({
  title,
  subtitle,
  initials,
  badge,
  isSelected,
  onPress,
}: PersonCardProps): ReactElement {
  const initialsClass = isSelected ? "bg-card" : "bg-primary-soft";
  return (
    <Pressable onPress={() => onPress()}>
      <Card className={`flex-row items-center gap-3 py-3 ${isSelected ? "bg-primary-soft" : ""}`}>
        <View
          aria-hidden
          className={`size-12 items-center justify-center rounded-full ${initials ? initialsClass : "bg-muted"}`}
        >
          {initials ? (
            <Text variant="subheading" color="primary" allowFontScaling={false}>
              {initials}
            </Text>
          ) : (
            <Icon glyph={Mail} size={22} color="muted-foreground" />
          )}
        </View>
        <View className="flex-1">
          <Text variant="strong" numberOfLines={initials ? undefined : 1}>
            {title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="secondary" className="max-w-full">
              {subtitle}
            </Text>
            {badge && <Badge {...badge} />}
          </View>
        </View>
        <Icon glyph={ChevronRight} size={20} color="muted-foreground" />
      </Card>
    </Pressable>
  );
}
