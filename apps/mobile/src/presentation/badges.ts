import type { BadgeProps } from "@rockhead/ui/badge";
import CloudUpload from "lucide-react-native/icons/cloud-upload";

export const PENDING_BADGE: BadgeProps = { label: "Pending", tone: "info", icon: CloudUpload };

export function getPendingCountBadge(pendingCount: number): BadgeProps {
  return { ...PENDING_BADGE, label: `${pendingCount} pending` };
}
