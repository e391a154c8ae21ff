import type { LogRecord } from "@rockhead/api-client";
import { TABLE_KEYS } from "@rockhead/domain/tables";
import { Sheet } from "@rockhead/ui/sheet";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { CompletedLocationNotice } from "../../../components/completed-location-notice";
import { RestoredDraftNotice } from "../../../components/forms/restored-draft-notice";
import { useDraftWriter, useStoredDraft } from "../../../queries/use-draft";
import { useLocalQuery } from "../../../queries/use-local-query";
import { useServices } from "../../../services/app-context";
import { useSession } from "../../../services/session-context";
import type { ControllerProps } from "../use-activity-log-controller";
import { createShiftSections } from "./shift-form";
import { ShiftFormBody } from "./shift-form-body";
import type { ShiftDraft } from "./use-shift-controller";

const RECENT_SHIFT_LIMIT = 50;

/** Ends the open shift, or else starts one. */
export function ShiftSheet({ controller }: ControllerProps): ReactElement | null {
  const projectId = controller.log.project.id;
  const query = useLocalQuery(["recentShifts", projectId], (store) =>
    store.records.listRecentRecords(projectId, TABLE_KEYS.shifts, RECENT_SHIFT_LIMIT),
  );
  if (query.isPending) return null;
  return <LoadedShiftSheet controller={controller} recentShifts={query.data ?? []} />;
}

function LoadedShiftSheet({
  controller: { log, source, closeSheet },
  recentShifts,
}: ControllerProps & { readonly recentShifts: readonly LogRecord[] }): ReactElement | null {
  const { id: locationId, activityCode } = log.location;
  const { user } = useSession();
  const { clock } = useServices();
  const [sections] = useState(() =>
    createShiftSections({
      ...source,
      activityCode,
      recentShifts,
      user,
      now: clock.getCurrentTime(),
    }),
  );
  const openShiftId = sections.find((section) => section.storedRecord)?.storedRecord?.id;
  // Typed depths are in `depthUnit`, so a draft is not restored under another unit.
  const draftKey = `shift/${openShiftId ?? locationId}/${source.depthUnit}`;
  const draftQuery = useStoredDraft<ShiftDraft>(draftKey);
  const draft = draftQuery.data;
  const { deleteDraft } = useDraftWriter(draftKey);
  const discardDraft = (): void => void deleteDraft().then(() => draftQuery.refetch());

  function leaveSheet(): void {
    closeSheet();
    if (openShiftId) router.push(`/locations/${locationId}/daily-record?shiftId=${openShiftId}`);
  }

  if (draftQuery.isPending) return null;
  return (
    <Sheet title={openShiftId ? "End shift" : "Start shift"} onClose={closeSheet}>
      <ShiftFormBody
        key={draft?.savedAt}
        header={
          <>
            <CompletedLocationNotice location={log.location} />
            {draft && <RestoredDraftNotice savedAt={draft.savedAt} onDiscard={discardDraft} />}
          </>
        }
        scope={log}
        sections={sections}
        draftKey={draftKey}
        draft={draft?.value}
        submitLabel={openShiftId ? "Save & end shift" : "Save & start shift"}
        onSaved={leaveSheet}
      />
    </Sheet>
  );
}
