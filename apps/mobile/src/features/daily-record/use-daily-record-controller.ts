import type { LogRecord, SignatureValue } from "@rockhead/api-client";
import { getRecordTime, toDateValue } from "@rockhead/domain/records";
import { buildDailyRecord, type DailyRecord } from "@rockhead/domain/shifts";
import { FIELD_KEYS, mergeValues } from "@rockhead/domain/tables";
import { writeDailyRecordPdf } from "@rockhead/formats/pdf";
import { useToast } from "@rockhead/ui/toast";
import { useMutation } from "@tanstack/react-query";

import { useCommand } from "../../queries/use-command";
import { useServices, useSettings } from "../../services/app-context";
import { useSession } from "../../services/session-context";
import { sharePdf } from "../../services/share-file";
import type { ShiftScope } from "./shift-scope";

interface SignatureChange {
  readonly fieldKey: string;
  /** Undefined clears the field. */
  readonly signature: SignatureValue | undefined;
}

export interface DailyRecordController {
  readonly dailyRecord: DailyRecord;
  readonly isBusy: boolean;
  readonly saveError: Error | null;
  readonly saveSignature: (change: SignatureChange) => void;
  /** Repeats the failed save, so that nobody has to sign twice. */
  readonly retrySave: () => void;
  readonly shareDailyRecord: () => void;
}

export function useDailyRecordController(
  scope: ShiftScope,
  shift: LogRecord,
): DailyRecordController {
  const {
    project,
    location: { locId },
    records,
    pack,
    packVersions,
  } = scope;
  const services = useServices();
  const { store, user } = useSession();
  const { depthUnit } = useSettings();
  const showToast = useToast();
  const packsByVersion = new Map(packVersions.map((entry) => [entry.version, entry]));
  const dailyRecord = buildDailyRecord(shift, { records, pack, packsByVersion, depthUnit });

  const saving = useMutation({
    async mutationFn({ fieldKey, signature }: SignatureChange) {
      // Undo runs from an older render, whose `shift` still has the signature.
      const before = (await store.records.findRecord(shift.id)) ?? shift;
      const after = { ...before, values: mergeValues(before.values, { [fieldKey]: signature }) };
      await store.saveChanges([{ rowType: "record", before, after }]);
    },
    onSuccess: () => services.haptics.signalSuccess(),
    onError: () => services.haptics.signalFailure(),
  });
  const sharing = useCommand(() => {
    const date = toDateValue("date", getRecordTime(shift, FIELD_KEYS.shifts.startedAt));
    return sharePdf(services, `${project.code} ${locId} daily record ${date}`, (fonts) =>
      writeDailyRecordPdf(
        { project: { ...project, contractorName: user.orgName }, locId, dailyRecord },
        { fonts },
      ),
    );
  });

  function offerUndo(fieldKey: string): void {
    const signature = dailyRecord.signatures.find(
      (entry) => entry.fieldKey === fieldKey,
    )?.signature;
    if (!signature) return;
    const action = { label: "Undo", onPress: () => saving.mutate({ fieldKey, signature }) };
    showToast({ message: "Signature cleared", action });
  }

  return {
    dailyRecord,
    isBusy: saving.isPending || sharing.isPending,
    saveError: saving.error,
    saveSignature({ fieldKey, signature }) {
      const contentChecksum = dailyRecord.checksum;
      saving.mutate(
        { fieldKey, signature: signature && { ...signature, contentChecksum } },
        {
          onSuccess: () =>
            signature ? showToast({ message: "Signature saved" }) : offerUndo(fieldKey),
        },
      );
    },
    retrySave() {
      if (saving.variables) saving.mutate(saving.variables);
    },
    shareDailyRecord: () => sharing.mutate(),
  };
}
