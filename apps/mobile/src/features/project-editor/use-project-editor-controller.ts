import { type ApiClient, type Project, unwrapResponse } from "@rockhead/api-client";
import { useToast } from "@rockhead/ui/toast";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useValidatedForm, type ValidatedForm } from "../../components/forms/use-validated-form";
import type { Organization } from "../../queries/organization";
import { useServices } from "../../services/app-context";
import { useSession } from "../../services/session-context";
import {
  createProjectDraft,
  type ProjectDraft,
  toProjectDetails,
  toProjectDraft,
  validateProjectDraft,
} from "./project-form";

interface ProjectEditorController {
  readonly form: ValidatedForm<ProjectDraft>;
  readonly saveMutation: UseMutationResult<void, Error, void>;
}

/** Without `project`, saving creates one, and the form starts on `packId` if it is given. */
export function useProjectEditorController(
  organization: Organization,
  project?: Project,
  packId?: string,
): ProjectEditorController {
  const { api, store, sync, user } = useSession();
  const { haptics } = useServices();
  const showToast = useToast();
  const otherProjects = organization.projects.filter(({ id }) => id !== project?.id);
  const form = useValidatedForm(
    project ? toProjectDraft(project) : createProjectDraft(organization, user.id, packId),
    (draft) => validateProjectDraft(draft, otherProjects),
  );

  const saveMutation = useMutation({
    async mutationFn() {
      const savedProject = await sendProject(api, form.draft, project?.id);
      await store.projects.saveProject(savedProject);
      void sync.runSync();
    },
    onSuccess() {
      haptics.signalSuccess();
      showToast({ message: project ? "Project saved" : "Project created" });
    },
    onError: () => haptics.signalFailure(),
  });
  return { form, saveMutation };
}

function sendProject(api: ApiClient, draft: ProjectDraft, id?: string): Promise<Project> {
  const details = toProjectDetails(draft);
  return id === undefined
    ? unwrapResponse(api.POST("/projects", { body: { ...details, packId: draft.packId } }))
    : unwrapResponse(api.PATCH("/projects/{id}", { params: { path: { id } }, body: details }));
}
