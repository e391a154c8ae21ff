import { formatCount } from "@rockhead/domain/numbers";
import { ConfirmDialog } from "@rockhead/ui/confirm-dialog";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import Constants from "expo-constants";
import Building from "lucide-react-native/icons/building";
import LogOut from "lucide-react-native/icons/log-out";
import UserRound from "lucide-react-native/icons/user-round";
import { type ReactElement, useState } from "react";

import { joinDetails } from "../../../presentation/details";
import { ROLE_LABELS } from "../../../presentation/roles";
import { useCommand } from "../../../queries/use-command";
import { usePendingSummary } from "../../../queries/use-sync";
import { useServices, useSessionManager } from "../../../services/app-context";
import { useSession } from "../../../services/session-context";

export function AccountGroup(): ReactElement {
  const { user } = useSession();
  const { apiUrl } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListGroup title="Account" footnote={`Rockhead ${Constants.expoConfig?.version ?? ""}`}>
        <ListRow
          icon={UserRound}
          title={user.displayName}
          subtitle={joinDetails(ROLE_LABELS[user.role], user.email)}
        />
        <ListRow icon={Building} title={user.orgName} subtitle={new URL(apiUrl).host} />
        <ListRow
          icon={LogOut}
          title="Sign out"
          color="primary"
          hasChevron={false}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && <SignOutDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function SignOutDialog({ onClose }: { readonly onClose: () => void }): ReactElement | null {
  const sessionManager = useSessionManager();
  const signOut = useCommand(() => sessionManager.signOut());
  const { data: pending, isPending } = usePendingSummary();
  if (isPending) return null;

  const pendingCount = pending ? pending.rowCount + pending.photoCount : 0;
  const workMessage =
    pendingCount > 0
      ? `You have ${formatCount(pendingCount, "unsent change")}. Your work stays on this device and is sent when you next sign in here.`
      : "Your work stays on this device.";
  return (
    <ConfirmDialog
      title="Sign out?"
      message={`${workMessage} You’ll need signal to sign in again.`}
      confirmLabel="Yes, sign out"
      isBusy={signOut.isPending}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
