import type { CreateProjectRequest, Project } from "@rockhead/api-client";
import { isEncodableInCode128 } from "@rockhead/domain/barcodes";

import type { FormErrors } from "../../components/forms/use-validated-form";
import { describeErrorCode } from "../../presentation/error-messages";
import { isPackPublished } from "../../presentation/packs";
import { sortNewestFirst } from "../../presentation/project-order";
import { isSameText } from "../../presentation/text-checks";
import type { Organization } from "../../queries/organization";

const MAX_CODE_LENGTH = 40;
const BRITISH_NATIONAL_GRID_EPSG_CODE = 27700;

export type CoordinateKind = "nationalGrid" | "latlong" | "localGrid";

export interface ProjectDraft {
  readonly code: string;
  readonly name: string;
  readonly clientName: string;
  /** Empty while the organisation has no published pack. */
  readonly packId: string;
  readonly coordinateKind: CoordinateKind;
  /** Applies only to the kind `nationalGrid`. */
  readonly epsgCode: number;
  readonly memberIds: string[];
}

/**
 * Starts with the pack and coordinates of the newest project, and `userId` as the only member.
 * `preferredPackId` takes precedence if it is a published pack.
 */
export function createProjectDraft(
  { packs, projects }: Pick<Organization, "packs" | "projects">,
  userId: string,
  preferredPackId?: string,
): ProjectDraft {
  const [newestProject] = sortNewestFirst(projects);
  const publishedPackIds = packs.filter(isPackPublished).map(({ id }) => id);
  return {
    code: "",
    name: "",
    clientName: "",
    memberIds: [userId],
    packId:
      publishedPackIds.find((id) => id === preferredPackId) ??
      newestProject?.packId ??
      publishedPackIds[0] ??
      "",
    coordinateKind: newestProject ? getCoordinateKind(newestProject) : "nationalGrid",
    epsgCode: newestProject?.epsgCode ?? BRITISH_NATIONAL_GRID_EPSG_CODE,
  };
}

export function toProjectDraft(project: Project): ProjectDraft {
  const { code, name, packId, memberIds } = project;
  return {
    code,
    name,
    packId,
    memberIds,
    clientName: project.clientName ?? "",
    coordinateKind: getCoordinateKind(project),
    epsgCode: project.epsgCode ?? BRITISH_NATIONAL_GRID_EPSG_CODE,
  };
}

export function validateProjectDraft(
  draft: ProjectDraft,
  otherProjects: readonly Project[],
): FormErrors<ProjectDraft> {
  const errors: FormErrors<ProjectDraft> = {};
  const codeError = checkCode(draft.code.trim(), otherProjects);
  if (codeError) errors.code = codeError;
  if (draft.name.trim() === "") errors.name = "Give the project a name.";
  if (draft.packId === "") errors.packId = "Publish a pack first.";
  return errors;
}

export function toProjectDetails(draft: ProjectDraft): Omit<CreateProjectRequest, "packId"> {
  return {
    code: draft.code.trim(),
    name: draft.name.trim(),
    clientName: draft.clientName.trim() || null,
    crs: draft.coordinateKind === "latlong" ? "latlong" : "local",
    epsgCode: draft.coordinateKind === "nationalGrid" ? draft.epsgCode : null,
    memberIds: draft.memberIds,
  };
}

export function hasProjectData(project: Project): boolean {
  return project.latestCursor > 0;
}

export function isCoordinateSystemChanged(draft: ProjectDraft, project: Project): boolean {
  const { crs, epsgCode } = toProjectDetails(draft);
  return crs !== project.crs || epsgCode !== project.epsgCode;
}

function getCoordinateKind({ crs, epsgCode }: Project): CoordinateKind {
  if (crs === "latlong") return "latlong";
  return epsgCode === null ? "localGrid" : "nationalGrid";
}

function checkCode(code: string, otherProjects: readonly Project[]): string | null {
  if (code === "") return "Give the project a short code, such as P01.";
  if (code.length > MAX_CODE_LENGTH) return `Use at most ${MAX_CODE_LENGTH} characters.`;
  if (!isEncodableInCode128(code)) {
    return "A barcode can’t hold that. Use plain letters, numbers and signs such as - or /.";
  }
  const isInUse = otherProjects.some((project) => isSameText(project.code, code));
  return isInUse ? describeErrorCode("project_code_in_use") : null;
}
