import { Button } from "@rockhead/ui/button";
import { CardGrid } from "@rockhead/ui/card-grid";
import { EmptyState } from "@rockhead/ui/empty-state";
import { Screen } from "@rockhead/ui/screen";
import { router } from "expo-router";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";

import { QueryBoundary } from "../../components/query-boundary";
import { useLocalQuery } from "../../queries/use-local-query";
import { useManualSync, useSyncStatus } from "../../queries/use-sync";
import { useIsAdmin } from "../../services/session-context";
import { ConnectionNotice } from "./components/connection-notice";
import { ProjectCard } from "./components/project-card";

export function ProjectListScreen(): ReactElement {
  const isAdmin = useIsAdmin();
  const projectsQuery = useLocalQuery(["projects"], (store) => store.projects.listProjects());

  return (
    <Screen
      title="Projects"
      headerActions={
        isAdmin && (
          <Button
            label="New project"
            icon={Plus}
            variant="outline"
            size="compact"
            onPress={() => router.push("/new-project")}
          />
        )
      }
    >
      <ConnectionNotice />
      <QueryBoundary query={projectsQuery}>
        {(projects) =>
          projects.length > 0 ? (
            <CardGrid
              items={projects}
              getKey={({ id }) => id}
              renderCard={(project) => <ProjectCard project={project} />}
            />
          ) : (
            <NoProjects />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

function NoProjects(): ReactElement {
  const isAdmin = useIsAdmin();
  const manualSync = useManualSync();
  const isSyncing = useSyncStatus().phase !== "idle";
  return (
    <EmptyState
      icon={FolderOpen}
      title="No projects assigned"
      message={
        isAdmin
          ? "Tap New project to set up your first job."
          : "When the office adds you to a project, sync to get it."
      }
      action={{ label: "Sync", icon: RefreshCw, isBusy: isSyncing, onPress: manualSync.mutate }}
    />
  );
}
