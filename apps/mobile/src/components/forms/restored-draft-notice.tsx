import { ConfirmDialog } from "@rockhead/ui/confirm-dialog";
import { Notice } from "@rockhead/ui/notice";
import History from "lucide-react-native/icons/history";
import { type ReactElement, useState } from "react";

import { formatDayAndTime } from "../../presentation/dates";
import { useServices } from "../../services/app-context";

interface RestoredDraftNoticeProps {
  readonly savedAt: string;
  readonly onDiscard: () => void;
}

export function RestoredDraftNotice({
  savedAt,
  onDiscard,
}: RestoredDraftNoticeProps): ReactElement {
  const { clock } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        icon={History}
        message={`Unsaved entry restored · ${formatDayAndTime(savedAt, clock.getCurrentTime())}`}
        actions={[{ label: "Discard it", onPress: () => setIsConfirming(true) }]}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Discard this entry?"
          message="What you entered here hasn’t been saved, and can’t be brought back."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
