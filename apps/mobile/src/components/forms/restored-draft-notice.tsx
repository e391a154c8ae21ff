import { ConfirmDialog } from "@rockhead/ui/confirm-dialog";
import { Notice } from "@rockhead/ui/notice";
import History from "lucide-react-native/icons/history";
import { type ReactElement, useState } from "react";

import { formatDayAndTime } from "../../presentation/dates";
import { useToday } from "../../services/use-today";

interface RestoredDraftNoticeProps {
  readonly savedAt: string;
  readonly onDiscard: () => void;
}

export function RestoredDraftNotice({
  savedAt,
  onDiscard,
}: RestoredDraftNoticeProps): ReactElement {
  const today = useToday();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        icon={History}
        message={`Unsaved entry restored · ${formatDayAndTime(savedAt, today)}`}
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
