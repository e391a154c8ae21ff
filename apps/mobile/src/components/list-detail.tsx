/** A list whose entries open as screens on a phone, and in a pane beside it on a tablet. */
import { ActionBar } from "@rockhead/ui/action-bar";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { Screen } from "@rockhead/ui/screen";
import { Text } from "@rockhead/ui/text";
import type { UseQueryResult } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  use,
  useState,
} from "react";
import { View } from "react-native";

import { navigateBack } from "../services/navigate-back";
import { QueryBoundary } from "./query-boundary";

const IsInPaneContext = createContext(false);

interface ListDetailLayoutProps extends PropsWithChildren {
  readonly detail: ReactNode;
}

interface DetailFrameProps extends PropsWithChildren {
  readonly title: string;
  readonly subtitle?: string;
  readonly actions?: ReactNode;
}

interface DetailLoaderProps<Data> {
  /** Shown until `children` renders its own `DetailFrame`. */
  readonly title: string;
  readonly query: UseQueryResult<Data | null>;
  /** Shown when the query's data is null. */
  readonly emptyState: ReactElement;
  readonly children: (data: Data) => ReactNode;
}

export function useHasDetailPane(): boolean {
  return usePaneCount() > 1;
}

/** Which of `ids` the pane shows: the first, until another is selected. Undefined on a phone. */
export function useSelectedId(ids: readonly string[]): [string | undefined, (id: string) => void] {
  const hasDetailPane = useHasDetailPane();
  const [storedId, setStoredId] = useState<string>();
  const selectedId = hasDetailPane ? (ids.find((id) => id === storedId) ?? ids[0]) : undefined;
  // The default is stored too, so a sync that reorders the list does not replace the pane's content.
  if (hasDetailPane && selectedId !== storedId) setStoredId(selectedId);
  return [selectedId, setStoredId];
}

/** A pane needs no closing: it follows the list's selection. */
export function useCloseDetail(): () => void {
  const isInPane = use(IsInPaneContext);
  const navigation = useNavigation();
  return () => {
    // The user may have left the screen during a slow request.
    if (!isInPane && navigation.isFocused()) navigateBack();
  };
}

export function ListDetailLayout({ detail, children }: ListDetailLayoutProps): ReactElement {
  const hasDetailPane = useHasDetailPane();
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1 md:max-w-md">{children}</View>
      {hasDetailPane && (
        <View className="mr-4 mb-4 flex-1 overflow-hidden rounded-2xl border border-border">
          <IsInPaneContext value>{detail}</IsInPaneContext>
        </View>
      )}
    </View>
  );
}

export function DetailFrame({
  title,
  subtitle,
  actions,
  children,
}: DetailFrameProps): ReactElement {
  const isInPane = use(IsInPaneContext);
  const hasDetailPane = useHasDetailPane();
  const content = (
    <>
      <View className="flex-1">{children}</View>
      {actions ? <ActionBar isInPane={hasDetailPane}>{actions}</ActionBar> : null}
    </>
  );
  if (!isInPane) {
    return (
      <Screen title={title} subtitle={subtitle} onBack={navigateBack}>
        {/* A link or a rotation can show this screen on a wide window, where it keeps a pane's shape. */}
        <View className="flex-1 md:items-center md:px-4 md:pb-safe-offset-4">
          <View className="w-full flex-1 overflow-hidden border-border md:max-w-3xl md:rounded-2xl md:border md:pt-4">
            {content}
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <>
      <View className="px-5 py-4">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {content}
    </>
  );
}

export function DetailLoader<Data>({
  title,
  query,
  emptyState,
  children,
}: DetailLoaderProps<Data>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <DetailFrame title={title}>
      <QueryBoundary query={query}>{() => emptyState}</QueryBoundary>
    </DetailFrame>
  );
}
