import type { Project } from "@rockhead/api-client";
import type { ReactElement } from "react";

import { CheckboxGroup } from "../../../components/forms/checkbox-group";

interface ProjectGroupProps {
  readonly projects: readonly Project[];
  readonly isAdmin: boolean;
  readonly values: readonly string[];
  readonly onChange: (projectIds: string[]) => void;
}

export function ProjectGroup({
  projects,
  isAdmin,
  ...groupProps
}: ProjectGroupProps): ReactElement {
  const footnote = isAdmin
    ? "Admins can open any project. The ticked ones download automatically."
    : "They see only these projects.";
  return (
    <CheckboxGroup
      title="Projects"
      footnote={projects.length > 0 ? footnote : undefined}
      emptyMessage="No projects yet. You can add people when you create one."
      options={projects.map(({ id, code, name }) => ({
        value: id,
        label: name,
        description: code,
      }))}
      {...groupProps}
    />
  );
}
