import type { Project } from "@rockhead/api-client";
import { Badge } from "@rockhead/ui/badge";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { sortNewestFirst } from "../../../presentation/project-order";
import { describeProjectSetup } from "../admin-presentation";

const MAX_PROJECT_COUNT = 6;

export function ProjectSummary({
  projects,
}: {
  readonly projects: readonly Project[];
}): ReactElement {
  return (
    <ListGroup
      title="Project set-up"
      footnote={
        projects.length > MAX_PROJECT_COUNT
          ? "To change an older project, open it and choose Edit project."
          : undefined
      }
    >
      {sortNewestFirst(projects)
        .slice(0, MAX_PROJECT_COUNT)
        .map((project) => (
          <ListRow
            key={project.id}
            title={project.name}
            subtitle={describeProjectSetup(project)}
            trailing={
              project.latestPackVersion > project.packVersion && (
                <Badge label={`v${project.latestPackVersion} offered`} tone="info" />
              )
            }
            hasChevron
            onPress={() => router.push(`/projects/${project.id}/edit`)}
          />
        ))}
    </ListGroup>
  );
}
