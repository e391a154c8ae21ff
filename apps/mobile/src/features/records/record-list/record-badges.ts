import type { LogRecord } from "@rockhead/api-client";
import { getDispatchRef } from "@rockhead/domain/dispatch";
import { formatCount } from "@rockhead/domain/numbers";
import type { BadgeProps } from "@rockhead/ui/badge";
import Camera from "lucide-react-native/icons/camera";
import OctagonX from "lucide-react-native/icons/octagon-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Truck from "lucide-react-native/icons/truck";

export interface RecordFlags {
  readonly isOverlapping: boolean;
  readonly hasDuplicateBarcode: boolean;
  readonly photoCount: number;
}

/** In order of severity. */
export function listRecordBadges(record: LogRecord, flags: RecordFlags): BadgeProps[] {
  const badges: (BadgeProps | false)[] = [
    flags.isOverlapping && { label: "Overlap", tone: "critical", icon: OctagonX },
    flags.hasDuplicateBarcode && { label: "Duplicate barcode", tone: "critical", icon: OctagonX },
    record.overriddenWarnings.length > 0 && {
      label: "Warning overridden",
      tone: "warning",
      icon: TriangleAlert,
    },
    getDispatchRef(record) !== undefined && { label: "Dispatched", icon: Truck },
    flags.photoCount > 0 && { label: formatCount(flags.photoCount, "photo"), icon: Camera },
  ];
  return badges.filter((badge) => badge !== false);
}
