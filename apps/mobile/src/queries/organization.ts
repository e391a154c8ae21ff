import {
  type ApiClient,
  type CrewMember,
  type Invitation,
  type PackSummary,
  type Project,
  unwrapResponse,
} from "@rockhead/api-client";
import type { UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";

import { useRemoteQuery } from "./use-remote-query";

/** The organisation as an admin sees it on the server. */
export interface Organization {
  readonly packs: readonly PackSummary[];
  readonly projects: readonly Project[];
  readonly members: readonly CrewMember[];
  readonly invitations: readonly Invitation[];
}

export function useOrganization(): UseQueryResult<Organization> {
  // A key for each caller, so that a form never starts from what the screen beneath it fetched.
  return useRemoteQuery(["organization", useId()], fetchOrganization);
}

async function fetchOrganization(api: ApiClient): Promise<Organization> {
  const [packs, projects, members, invitations] = await Promise.all([
    unwrapResponse(api.GET("/packs")),
    unwrapResponse(api.GET("/projects")),
    unwrapResponse(api.GET("/users")),
    unwrapResponse(api.GET("/invitations")),
  ]);
  return { packs, projects, members, invitations };
}
