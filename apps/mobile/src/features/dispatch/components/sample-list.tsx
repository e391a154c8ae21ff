import { listUndispatchedSamples, type SampleFilter } from "@rockhead/client-core/dispatch";
import type { LocatedSample } from "@rockhead/domain/dispatch";
import { ListCell } from "@rockhead/ui/list-group";
import { type ReactElement, useState } from "react";
import { FlatList } from "react-native";

import { QueryBoundary } from "../../../components/query-boundary";
import { useLocalQuery } from "../../../queries/use-local-query";

const PAGE_SIZE = 50;

interface SampleListProps {
  readonly filter: SampleFilter;
  readonly header?: ReactElement;
  readonly emptyState: ReactElement;
  readonly renderRow: (sample: LocatedSample) => ReactElement;
}

/** The undispatched samples that match `filter`, virtualized and read a page at a time. */
export function SampleList({
  filter,
  header,
  emptyState,
  renderRow,
}: SampleListProps): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery(
    ["undispatchedSamples", filter, limit],
    (store) => listUndispatchedSamples(store, filter, limit),
    { keepsPreviousData: true },
  );
  return (
    <QueryBoundary query={query}>
      {(samples) =>
        samples.length === 0 ? (
          emptyState
        ) : (
          <FlatList
            data={samples}
            keyExtractor={({ record }) => record.id}
            ListHeaderComponent={header}
            renderItem={({ item, index }) => (
              <ListCell index={index} rowCount={samples.length}>
                {renderRow(item)}
              </ListCell>
            )}
            onEndReached={() => {
              if (samples.length === limit) setLimit(limit + PAGE_SIZE);
            }}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerClassName="px-4 pb-4"
          />
        )
      }
    </QueryBoundary>
  );
}
