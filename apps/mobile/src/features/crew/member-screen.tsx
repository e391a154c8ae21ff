import type { CrewMember, Project } from "@rockhead/api-client";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RemoteFormScreen } from "../../components/forms/remote-form-screen";
import { useValidatedForm } from "../../components/forms/use-validated-form";
import { MissingItemScreen } from "../../components/missing-item-screen";
import { ScreenLoader } from "../../components/screen-loader";
import { useOrganization } from "../../queries/organization";
import { ActivationGroup } from "./components/activation-group";
import { ProjectGroup } from "./components/project-group";
import { RoleGroup } from "./components/role-group";
import { describeAccount } from "./crew-presentation";
import { toMemberDraft } from "./member-form";
import { useUpdateMember } from "./use-update-member";

interface MemberFormProps {
  readonly member: CrewMember;
  readonly projects: readonly Project[];
}

export function MemberScreen(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <ScreenLoader title="Crew member" query={useOrganization()}>
      {({ members, projects }) => {
        const member = members.find(({ id }) => id === userId);
        if (!member) return <MissingItemScreen itemName="Crew member" />;
        return <MemberForm member={member} projects={projects} />;
      }}
    </ScreenLoader>
  );
}

function MemberForm({ member, projects }: MemberFormProps): ReactElement {
  const form = useValidatedForm(toMemberDraft(member), () => ({}));
  const { draft, updateDraft } = form;
  const update = useUpdateMember(member.id);

  return (
    <RemoteFormScreen
      title={member.displayName}
      subtitle={describeAccount(member)}
      form={form}
      mutation={update}
      submitAction={{
        label: "Save",
        onPress: () => update.mutate(draft),
      }}
      start={<RoleGroup value={draft.role} onChange={(role) => updateDraft({ role })} />}
      end={
        <>
          <ProjectGroup
            projects={projects}
            isAdmin={draft.role === "admin"}
            values={draft.projectIds}
            onChange={(projectIds) => updateDraft({ projectIds })}
          />
          <ActivationGroup member={member} />
        </>
      }
    />
  );
}
