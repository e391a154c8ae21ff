import type { StoredPhoto, UploadState } from "@rockhead/client-core/storage";
import type { BadgeProps } from "@rockhead/ui/badge";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";

const UPLOAD_BADGES: Record<UploadState, Required<BadgeProps>> = {
  pending: { label: "Pending", tone: "info", icon: CloudUpload },
  uploaded: { label: "Uploaded", tone: "success", icon: Check },
  failed: { label: "Upload failed", tone: "warning", icon: CloudAlert },
};

export function getUploadBadge({
  uploadState,
  localUri,
}: Pick<StoredPhoto, "uploadState" | "localUri">): Required<BadgeProps> {
  return uploadState === "pending" && localUri === null
    ? { label: "On another device", tone: "neutral", icon: Clock }
    : UPLOAD_BADGES[uploadState];
}
