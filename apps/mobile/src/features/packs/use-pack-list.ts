import { type PackSummary, unwrapResponse } from "@rockhead/api-client";
import type { UseQueryResult } from "@tanstack/react-query";

import { readDraft } from "../../queries/use-draft";
import { useRemoteQuery } from "../../queries/use-remote-query";
import { useSession } from "../../services/session-context";
import { getLocalEditsKey } from "./pack-draft";

export interface ListedPack extends PackSummary {
  readonly hasLocalEdits: boolean;
}

export function usePackList(): UseQueryResult<ListedPack[]> {
  const { store } = useSession();
  return useRemoteQuery(["packs"], async (api) => {
    const packs = await unwrapResponse(api.GET("/packs"));
    return Promise.all(
      packs.map(async (pack) => ({
        ...pack,
        hasLocalEdits: (await readDraft(store, getLocalEditsKey(pack.id))) !== null,
      })),
    );
  });
}
