import type { CrewMember } from "@rockhead/api-client";
import { ConfirmDialog } from "@rockhead/ui/confirm-dialog";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import UserCheck from "lucide-react-native/icons/user-check";
import UserX from "lucide-react-native/icons/user-x";
import { type ReactElement, useState } from "react";

import { ErrorNotice } from "../../../components/error-notice";
import { useUpdateMember } from "../use-update-member";

const DEACTIVATION = {
  verb: "Deactivate",
  icon: UserX,
  summary: "For a leaver or a lost device",
  message:
    "They’ll be signed out everywhere and can’t sign in again. What they logged stays. Anything they haven’t synced stays on their device until you reactivate them.",
};
const REACTIVATION = {
  verb: "Reactivate",
  icon: UserCheck,
  summary: "They can’t sign in at the moment",
  message: "They’ll be able to sign in again with their old password.",
};

export function ActivationGroup({ member }: { readonly member: CrewMember }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const update = useUpdateMember(member.id);
  const { verb, icon, summary, message } = member.isActive ? DEACTIVATION : REACTIVATION;

  function closeDialog(): void {
    setIsConfirming(false);
    update.reset();
  }

  return (
    <>
      <ListGroup title="Account">
        <ListRow
          icon={icon}
          title={verb}
          subtitle={summary}
          color={member.isActive ? "critical" : "primary"}
          hasChevron={false}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title={`${verb} ${member.displayName}?`}
          message={message}
          confirmLabel={`Yes, ${verb.toLowerCase()}`}
          isDestructive={member.isActive}
          isBusy={update.isPending}
          onConfirm={() =>
            update.mutate({ isActive: !member.isActive }, { onSuccess: closeDialog })
          }
          onClose={closeDialog}
        >
          <ErrorNotice error={update.error} />
        </ConfirmDialog>
      )}
    </>
  );
}
