import { type Invitation, type Project, unwrapResponse } from "@rockhead/api-client";
import { Button } from "@rockhead/ui/button";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { useToast } from "@rockhead/ui/toast";
import Mail from "lucide-react-native/icons/mail";
import Send from "lucide-react-native/icons/send";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ErrorNotice } from "../../../components/error-notice";
import { useRemoteMutation } from "../../../queries/use-remote-query";
import { useServices } from "../../../services/app-context";
import { describeAssignment, describeDelivery } from "../crew-presentation";

interface InvitationSheetProps {
  readonly invitation: Invitation;
  readonly projects: readonly Project[];
  readonly onClose: () => void;
}

export function InvitationSheet({
  invitation,
  projects,
  onClose,
}: InvitationSheetProps): ReactElement {
  const { clock } = useServices();
  const showToast = useToast();
  const params = { path: { id: invitation.id } };
  const resend = useRemoteMutation(async (api) => {
    await unwrapResponse(api.POST("/invitations/{id}/resend", { params }));
    onClose();
    showToast({ message: "A new code is on its way. The old one no longer works." });
  });
  const revoke = useRemoteMutation(async (api) => {
    await unwrapResponse(api.DELETE("/invitations/{id}", { params }));
    onClose();
    showToast({ message: "Invitation revoked" });
  });

  return (
    <Sheet title="Invitation" onClose={onClose}>
      <SheetBody>
        <ListGroup footnote={describeDelivery(invitation, clock.getCurrentTime())}>
          <ListRow
            icon={Mail}
            title={invitation.email}
            subtitle={describeAssignment(invitation, projects)}
          />
        </ListGroup>
        <ErrorNotice error={resend.error ?? revoke.error} />
        <View className="gap-2">
          <Button label="Resend" icon={Send} isBusy={resend.isPending} onPress={resend.mutate} />
          <Button
            label="Revoke"
            variant="critical"
            isBusy={revoke.isPending}
            onPress={revoke.mutate}
          />
        </View>
      </SheetBody>
    </Sheet>
  );
}
