import {
  createPack,
  fetchPack,
  type ConfigPack,
  type PackDefinition,
  type PackSummary,
} from "@rockhead/api-client";
import { toPackDefinition } from "@rockhead/domain/pack-edits";
import { createBlankPack, createUkStandardPack } from "@rockhead/domain/pack-templates";
import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import { useValidatedForm, type ValidatedForm } from "../../components/forms/use-validated-form";
import { useRemoteQuery } from "../../queries/use-remote-query";
import { useServices } from "../../services/app-context";
import { useSession } from "../../services/session-context";
import {
  BLANK_SOURCE,
  getPackName,
  type NewPackDraft,
  STANDARD_SOURCE,
  validateNewPack,
} from "./new-pack-form";

interface NewPackController {
  readonly form: ValidatedForm<NewPackDraft>;
  readonly name: string;
  readonly sourceQuery: UseQueryResult<PackDefinition>;
  readonly creation: UseMutationResult<ConfigPack, Error, void>;
}

export function useNewPackController(packs: readonly PackSummary[]): NewPackController {
  const { api } = useSession();
  const { generateId } = useServices();
  const form = useValidatedForm<NewPackDraft>({ source: STANDARD_SOURCE, name: null }, (draft) =>
    validateNewPack(draft, packs),
  );
  const { source } = form.draft;
  const name = getPackName(form.draft, packs);

  async function loadSource(): Promise<PackDefinition> {
    if (source === STANDARD_SOURCE) return createUkStandardPack(generateId);
    if (source === BLANK_SOURCE) return createBlankPack();
    return toPackDefinition(await fetchPack(api, source));
  }

  const sourceQuery = useRemoteQuery(["packSource", source], loadSource);
  const creation = useMutation({
    mutationFn: async () => createPack(api, { ...(await loadSource()), name }),
  });

  return { form, name, sourceQuery, creation };
}
