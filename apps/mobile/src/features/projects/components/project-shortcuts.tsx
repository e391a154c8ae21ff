import type { StoredProject } from "@rockhead/client-core/storage";
import type { Action } from "@rockhead/ui/button";
import { CountBadge } from "@rockhead/ui/count-badge";
import { Icon } from "@rockhead/ui/icon";
import { Pressable } from "@rockhead/ui/pressable";
import { Spinner } from "@rockhead/ui/spinner";
import { Text } from "@rockhead/ui/text";
import { router } from "expo-router";
import MapIcon from "lucide-react-native/icons/map";
import Printer from "lucide-react-native/icons/printer";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import type { ReactElement } from "react";
import { View } from "react-native";

import { usePrintJobCount } from "../../../queries/use-print-queue";
import { useManualSync } from "../../../queries/use-sync";

export function ProjectShortcuts({ project }: { readonly project: StoredProject }): ReactElement {
  const manualSync = useManualSync();
  const printJobCount = usePrintJobCount();
  return (
    <View className="flex-row gap-2">
      <Shortcut
        label="Scan"
        icon={ScanBarcode}
        onPress={() => router.push(`/projects/${project.id}/scan`)}
      />
      <Shortcut
        label="Map list"
        icon={MapIcon}
        onPress={() => router.push(`/projects/${project.id}/map`)}
      />
      <Shortcut
        label="Print queue"
        icon={Printer}
        count={printJobCount}
        onPress={() => router.push("/printer")}
      />
      <Shortcut
        label="Sync"
        icon={RefreshCw}
        count={project.pendingCount}
        isBusy={manualSync.isPending}
        onPress={manualSync.mutate}
      />
    </View>
  );
}

interface ShortcutProps extends Required<Action> {
  readonly count?: number;
  readonly isBusy?: boolean;
}

function Shortcut({ label, icon, count = 0, isBusy, onPress }: ShortcutProps): ReactElement {
  return (
    <Pressable
      aria-label={count > 0 ? `${label}, ${count} waiting` : label}
      onPress={() => onPress()}
      className="min-h-17 flex-1 items-center justify-center gap-1 rounded-2xl bg-card py-2 md:min-h-14 md:flex-row md:gap-2"
    >
      <View className="size-6 items-center justify-center">
        {isBusy ? <Spinner /> : <Icon glyph={icon} color="primary" />}
      </View>
      <Text variant="caption" color="foreground" className="text-center md:text-base">
        {label}
      </Text>
      <CountBadge
        count={count}
        className="absolute top-1 right-2 md:relative md:top-0 md:right-0"
      />
    </Pressable>
  );
}
