import { type CreateInvitationRequest, unwrapResponse } from "@rockhead/api-client";
import { useToast } from "@rockhead/ui/toast";
import Send from "lucide-react-native/icons/send";
import type { ReactElement } from "react";

import { EmailField } from "../../components/forms/email-field";
import { RemoteFormScreen } from "../../components/forms/remote-form-screen";
import { useValidatedForm } from "../../components/forms/use-validated-form";
import { ScreenLoader } from "../../components/screen-loader";
import { type Organization, useOrganization } from "../../queries/organization";
import { useRemoteMutation } from "../../queries/use-remote-query";
import { useServices } from "../../services/app-context";
import { ProjectGroup } from "./components/project-group";
import { RoleGroup } from "./components/role-group";
import { validateInvitationDraft } from "./invitation-form";

export function InviteScreen(): ReactElement {
  return (
    <ScreenLoader title="Invite someone" query={useOrganization()}>
      {(organization) => <InviteForm organization={organization} />}
    </ScreenLoader>
  );
}

function InviteForm({ organization }: { readonly organization: Organization }): ReactElement {
  const { members, projects } = organization;
  const { haptics } = useServices();
  const showToast = useToast();
  const defaultProjectIds = projects.length === 1 ? projects.map(({ id }) => id) : [];
  const form = useValidatedForm<Required<CreateInvitationRequest>>(
    { email: "", role: "engineer", projectIds: defaultProjectIds },
    (candidate) => validateInvitationDraft(candidate, members),
  );
  const { draft, errors, updateDraft } = form;
  const invitation = useRemoteMutation(async (api) => {
    const { email } = await unwrapResponse(api.POST("/invitations", { body: draft }));
    haptics.signalSuccess();
    showToast({ message: `Invitation on its way to ${email}` });
  });

  return (
    <RemoteFormScreen
      title="Invite someone"
      form={form}
      mutation={invitation}
      submitAction={{
        label: "Send invitation",
        icon: Send,
        onPress: invitation.mutate,
      }}
      start={
        <>
          <EmailField
            hint="They get a link that works once, for 7 days."
            value={draft.email}
            error={errors.email}
            onChangeText={(email) => updateDraft({ email })}
            autoComplete="off"
            enterKeyHint="done"
            autoFocus
          />
          <RoleGroup value={draft.role} onChange={(role) => updateDraft({ role })} />
        </>
      }
      end={
        <ProjectGroup
          projects={projects}
          isAdmin={draft.role === "admin"}
          values={draft.projectIds}
          onChange={(projectIds) => updateDraft({ projectIds })}
        />
      }
    />
  );
}
