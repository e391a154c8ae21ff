import { readAttentionItems } from "./attention-items";
import { useLocalQuery } from "./use-local-query";

export function useAttentionCount(): number {
  const query = useLocalQuery(
    ["attentionCount"],
    async (store) => Object.values(await readAttentionItems(store)).flat().length,
  );
  return query.data ?? 0;
}
