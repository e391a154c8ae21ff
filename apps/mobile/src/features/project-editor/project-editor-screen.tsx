import type { CrewMember, Project } from "@rockhead/api-client";
import type { Option } from "@rockhead/ui/option-sheet";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CheckboxGroup } from "../../components/forms/checkbox-group";
import { RemoteFormScreen } from "../../components/forms/remote-form-screen";
import { MissingItemScreen } from "../../components/missing-item-screen";
import { ScreenLoader } from "../../components/screen-loader";
import { ROLE_LABELS } from "../../presentation/roles";
import { type Organization, useOrganization } from "../../queries/organization";
import { CoordinatesSection } from "./components/coordinates-section";
import { PackSection } from "./components/pack-section";
import { ProjectDetailsSection } from "./components/project-details-section";
import { hasProjectData } from "./project-form";
import { useProjectEditorController } from "./use-project-editor-controller";

interface ProjectEditorProps {
  readonly organization: Organization;
  readonly project?: Project;
  /** The pack that a new project starts with. */
  readonly packId?: string;
}

export function NewProjectScreen(): ReactElement {
  const { packId } = useLocalSearchParams<{ packId?: string }>();
  return (
    <ScreenLoader title="New project" query={useOrganization()}>
      {(organization) => <ProjectEditor organization={organization} packId={packId} />}
    </ScreenLoader>
  );
}

export function EditProjectScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <ScreenLoader title="Edit project" query={useOrganization()}>
      {(organization) => {
        const project = organization.projects.find(({ id }) => id === projectId);
        if (!project) return <MissingItemScreen itemName="Project" />;
        return <ProjectEditor organization={organization} project={project} />;
      }}
    </ScreenLoader>
  );
}

function ProjectEditor({ organization, project, packId }: ProjectEditorProps): ReactElement {
  const { form, saveMutation } = useProjectEditorController(organization, project, packId);
  const members = organization.members.filter(
    ({ id, isActive }) => isActive || project?.memberIds.includes(id),
  );
  return (
    <RemoteFormScreen
      title={project ? "Edit project" : "New project"}
      subtitle={project?.name}
      form={form}
      mutation={saveMutation}
      submitAction={{
        label: project ? "Save project" : "Create project",
        onPress: saveMutation.mutate,
      }}
      onSaved={project ? undefined : () => router.dismissTo("/")}
      start={
        <>
          <ProjectDetailsSection
            form={form}
            isCodeLocked={project !== undefined && hasProjectData(project)}
          />
          <PackSection form={form} packs={organization.packs} project={project} />
        </>
      }
      end={
        <>
          <CoordinatesSection form={form} project={project} />
          <CheckboxGroup
            title="Crew"
            footnote="They get the project at their next sync. Admins can open any project."
            emptyMessage="Invite people from the Admin tab."
            options={members.map(toMemberOption)}
            values={form.draft.memberIds}
            onChange={(memberIds) => form.updateDraft({ memberIds })}
          />
        </>
      }
    />
  );
}

function toMemberOption({ id, displayName, role, isActive }: CrewMember): Option {
  return {
    value: id,
    label: displayName,
    description: isActive ? ROLE_LABELS[role] : "Deactivated",
  };
}
