import type { StoredProject } from "@rockhead/client-core/storage";
import { EmptyState } from "@rockhead/ui/empty-state";
import { Screen } from "@rockhead/ui/screen";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import { type ReactElement, useEffect } from "react";

import { describeErrorCode } from "../../../presentation/error-messages";
import { useCommand } from "../../../queries/use-command";
import { navigateBack } from "../../../services/navigate-back";
import { useSession } from "../../../services/session-context";

/** Stands in for Project home until the project's first complete pull, and requests that pull. */
export function ProjectDownload({ project }: { readonly project: StoredProject }): ReactElement {
  const { sync } = useSession();
  const {
    mutate: downloadProject,
    data,
    isPending,
  } = useCommand(() => sync.downloadProject(project.id));
  useEffect(() => downloadProject(), [downloadProject]);

  const errorCode = data?.errors[0];
  return (
    <Screen title={project.name} subtitle={project.code} onBack={navigateBack}>
      <EmptyState
        icon={CloudDownload}
        title={errorCode ? "Not downloaded yet" : "Downloading the project"}
        message={
          errorCode
            ? describeErrorCode(errorCode)
            : "Once it’s on this device it works without signal."
        }
        action={{ label: "Download", isBusy: isPending, onPress: downloadProject }}
      />
    </Screen>
  );
}
