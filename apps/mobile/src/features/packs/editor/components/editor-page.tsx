import { findTable } from "@rockhead/domain/tables";
import { ActionBar } from "@rockhead/ui/action-bar";
import { Button } from "@rockhead/ui/button";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { Screen } from "@rockhead/ui/screen";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import Eye from "lucide-react-native/icons/eye";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { navigateBack } from "../../../../services/navigate-back";
import { type EditorParams, useOpenEditorRoute, usePackEditor } from "../editor-context";
import { PreviewPane } from "./preview-pane";

interface EditorPageProps extends PropsWithChildren {
  readonly title: string;
  readonly subtitle?: string;
  /** The table whose form is a pane on a tablet and one tap away on a phone. */
  readonly preview?: EditorParams;
}

interface EditorFormPageProps extends Omit<EditorPageProps, "children"> {
  readonly start: ReactNode;
  readonly end: ReactNode;
}

/** The frame of a screen within the editor. Its changes reach the draft at once, so it has no Save. */
export function EditorPage({ title, subtitle, preview, children }: EditorPageProps): ReactElement {
  const { pack } = usePackEditor();
  const openRoute = useOpenEditorRoute();
  const isPhone = usePaneCount() === 1;
  const table = findTable(pack, preview?.profileCode ?? "", preview?.tableKey ?? "");

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onBack={navigateBack}
      headerActions={
        !isPhone && (
          <Button label="Done" size="compact" onPress={navigateBack} className="mr-2 px-8" />
        )
      }
    >
      <View className="flex-1 flex-row">
        <View className="flex-1">{children}</View>
        {!isPhone && table && <PreviewPane table={table} />}
      </View>
      {isPhone && (
        <ActionBar>
          {table && (
            <Button
              label="Try the form"
              icon={Eye}
              variant="soft"
              onPress={() => openRoute("preview", preview)}
              className="shrink"
            />
          )}
          <Button label="Done" onPress={navigateBack} className="grow" />
        </ActionBar>
      )}
    </Screen>
  );
}

/** An `EditorPage` of controls, in two columns where they fit beside the preview. */
export function EditorFormPage({ start, end, ...pageProps }: EditorFormPageProps): ReactElement {
  const hasTwoColumns = usePaneCount() > (pageProps.preview ? 2 : 1);
  const columnClass = hasTwoColumns ? "flex-1 gap-4" : "gap-4";
  return (
    <EditorPage {...pageProps}>
      <ScrollBody className={hasTwoColumns ? "flex-row gap-6" : undefined}>
        <View className={columnClass}>{start}</View>
        <View className={columnClass}>{end}</View>
      </ScrollBody>
    </EditorPage>
  );
}
