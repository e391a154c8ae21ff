import { Button } from "@rockhead/ui/button";
import { Card } from "@rockhead/ui/card";
import { ConfirmDialog } from "@rockhead/ui/confirm-dialog";
import { EmptyState } from "@rockhead/ui/empty-state";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { Notice } from "@rockhead/ui/notice";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { Text } from "@rockhead/ui/text";
import { useToast } from "@rockhead/ui/toast";
import { useLocalSearchParams } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";

import { FieldDifferenceRow } from "../../components/field-difference-row";
import { DetailFrame, DetailLoader, useCloseDetail } from "../../components/list-detail";
import { openRowEditor } from "../../components/open-row-editor";
import { getRowName } from "../../presentation/row-names";
import { useCommand } from "../../queries/use-command";
import { useLocalQuery } from "../../queries/use-local-query";
import { useSettings } from "../../services/app-context";
import { useSession } from "../../services/session-context";
import { readRejection, type Rejection } from "./read-sync-overview";
import { summarizeRejection } from "./rejection-presentation";

const TITLE = "Change not accepted";

interface RejectionActionsProps {
  readonly rowId: string;
  readonly discardMessage: string;
}

export function RejectionScreen(): ReactElement {
  const { rowId } = useLocalSearchParams<{ rowId: string }>();
  return <RejectionDetail rowId={rowId} />;
}

export function RejectionDetail({ rowId }: { readonly rowId: string }): ReactElement {
  const query = useLocalQuery(["rejection", rowId], (store) => readRejection(store, rowId));
  return (
    <DetailLoader
      title={TITLE}
      query={query}
      emptyState={
        <EmptyState
          icon={CircleCheck}
          title="Nothing left to fix"
          message="A corrected change is sent with the next sync."
        />
      }
    >
      {(rejection) => <RejectedChangeView {...rejection} />}
    </DetailLoader>
  );
}

function RejectedChangeView({ change, subject }: Rejection): ReactElement {
  const { depthUnit } = useSettings();
  const { row } = subject;
  const { reason, changeTitle, differences, discardMessage } = summarizeRejection(change, {
    ...subject,
    depthUnit,
  });

  return (
    <DetailFrame
      title={TITLE}
      subtitle={getRowName(subject, depthUnit)}
      actions={
        !row.deleted && (
          <Button
            label="Correct and resend"
            icon={Pencil}
            onPress={() => openRowEditor(row)}
            className="flex-1"
          />
        )
      }
    >
      <ScrollBody>
        <Notice tone="critical" message={reason} />
        <Card className="gap-3">
          <Text variant="subheading">{changeTitle}</Text>
          {differences.map((difference) => (
            <FieldDifferenceRow key={difference.path} difference={difference} />
          ))}
        </Card>
        <RejectionActions rowId={row.id} discardMessage={discardMessage} />
      </ScrollBody>
    </DetailFrame>
  );
}

function RejectionActions({ rowId, discardMessage }: RejectionActionsProps): ReactElement {
  const { store } = useSession();
  const showToast = useToast();
  const closeDetail = useCloseDetail();
  const [isConfirming, setIsConfirming] = useState(false);
  const resend = useCommand(async () => {
    await store.rejections.resendRejection(rowId);
    showToast({ message: "Queued to send again" });
    closeDetail();
  });
  const discard = useCommand(async () => {
    setIsConfirming(false);
    await store.rejections.discardRejection(rowId);
    showToast({ message: "Change discarded" });
    closeDetail();
  });

  return (
    <>
      <ListGroup footnote="Your change is safe on this device until you decide. Everything else keeps syncing.">
        <ListRow
          title="Resend as it is"
          icon={RefreshCw}
          hasChevron={false}
          onPress={() => resend.mutate()}
        />
        <ListRow
          title="Discard change"
          icon={Trash}
          color="critical"
          hasChevron={false}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Discard this change?"
          message={discardMessage}
          confirmLabel="Discard"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={() => discard.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
