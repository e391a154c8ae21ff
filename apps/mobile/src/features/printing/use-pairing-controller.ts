import type { DiscoveredDevice } from "@rockhead/client-core/printing";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { usePrinterPairing, useServices } from "../../services/app-context";

const SCAN_QUERY_KEY = ["printerScan"];

interface PairingController {
  readonly devices: readonly DiscoveredDevice[];
  readonly isScanning: boolean;
  readonly pairingDeviceId: string | null;
  readonly error: unknown;
  restartScan(): void;
  pairDevice(device: DiscoveredDevice): void;
}

/** Scans from mount until the scan times out, pairing starts or the component unmounts. */
export function usePairingController(onPaired: () => void): PairingController {
  const { labelPrinter, haptics } = useServices();
  const printerPairing = usePrinterPairing();
  const queryClient = useQueryClient();
  const [devices, setDevices] = useState<readonly DiscoveredDevice[]>([]);

  const scan = useQuery({
    queryKey: SCAN_QUERY_KEY,
    queryFn: ({ signal }) => labelPrinter.scan(setDevices, signal).then(() => null),
    refetchOnWindowFocus: false,
  });
  const pairing = useMutation({
    async mutationFn(device: DiscoveredDevice) {
      await queryClient.cancelQueries({ queryKey: SCAN_QUERY_KEY });
      await printerPairing.pairPrinter(device);
    },
    onSuccess() {
      haptics.signalSuccess();
      onPaired();
    },
  });

  return {
    devices,
    isScanning: scan.isFetching,
    pairingDeviceId: pairing.isPending ? pairing.variables.id : null,
    error: scan.isFetching ? null : (pairing.error ?? scan.error),
    restartScan() {
      pairing.reset();
      setDevices([]);
      void scan.refetch();
    },
    pairDevice(device) {
      if (!pairing.isPending) pairing.mutate(device);
    },
  };
}
