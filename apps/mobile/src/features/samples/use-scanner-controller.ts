import { useToast } from "@rockhead/ui/toast";
import { router } from "expo-router";

import type { RecordScope } from "../../queries/scopes";
import { useCommand } from "../../queries/use-command";
import { useServices } from "../../services/app-context";
import { useSession } from "../../services/session-context";
import { findScannedSamples, isCurrentBarcode } from "./sample-scope";

export interface ScanResult {
  readonly barcode: string;
  readonly matches: readonly RecordScope[];
}

interface ScannerController {
  readonly result: ScanResult | undefined;
  readonly isPaused: boolean;
  /** Opens the sample at once if it is the only match. */
  searchBarcode(barcode: string): void;
  openMatch(match: RecordScope, barcode: string): void;
  clearResult(): void;
}

export function useScannerController(projectId: string): ScannerController {
  const { store } = useSession();
  const { haptics } = useServices();
  const showToast = useToast();
  const search = useCommand(async (barcode: string): Promise<ScanResult> => ({
    barcode,
    matches: await findScannedSamples(store, projectId, barcode),
  }));

  function openMatch({ record }: RecordScope, barcode: string): void {
    if (!isCurrentBarcode(record, barcode))
      showToast({ message: "That’s an old label for this sample." });
    router.replace(`/samples/${record.id}`);
  }

  function handleResult({ barcode, matches }: ScanResult): void {
    const [firstMatch] = matches;
    if (!firstMatch) return haptics.signalFailure();
    haptics.signalSuccess();
    if (matches.length === 1) openMatch(firstMatch, barcode);
  }

  return {
    result: search.data,
    isPaused: search.isPending || Boolean(search.data?.matches.length),
    searchBarcode: (barcode) => search.mutate(barcode, { onSuccess: handleResult }),
    openMatch,
    clearResult: search.reset,
  };
}
