import { ListCell, ListTitle } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { Sheet } from "@rockhead/ui/sheet";
import { Text } from "@rockhead/ui/text";
import type { ReactElement } from "react";
import { SectionList, View } from "react-native";

import { useLocalQuery } from "../../../queries/use-local-query";
import { QueryBoundary } from "../../query-boundary";
import { type CopyRequest, readCopySections } from "./copy-sources";

interface CopySheetProps {
  readonly request: CopyRequest;
  readonly onCopy: (description: string) => void;
  readonly onClose: () => void;
}

export function CopySheet({ request, onCopy, onClose }: CopySheetProps): ReactElement {
  const query = useLocalQuery(["copySections", request], (store) =>
    readCopySections(store, request),
  );

  function copyDescription(description: string): void {
    onClose();
    onCopy(description);
  }

  return (
    <Sheet title="Copy a description" onClose={onClose}>
      <QueryBoundary query={query}>
        {(sections) => (
          <SectionList
            sections={sections}
            stickySectionHeadersEnabled={false}
            contentContainerClassName="px-4 pb-4"
            ListEmptyComponent={
              <Text color="muted-foreground" className="px-1 pb-4">
                Nothing to copy yet. Descriptions from this hole and nearby holes will appear here.
              </Text>
            }
            renderSectionHeader={({ section }) => (
              <View className="pt-3 pb-2">
                <ListTitle title={section.title} />
              </View>
            )}
            renderItem={({ item, index, section }) => (
              <ListCell index={index} rowCount={section.data.length}>
                <ListRow
                  title={item.depthText}
                  subtitle={item.description}
                  hasChevron={false}
                  onPress={() => copyDescription(item.description)}
                />
              </ListCell>
            )}
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
