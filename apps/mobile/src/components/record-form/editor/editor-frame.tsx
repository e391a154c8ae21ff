import { IconButton } from "@rockhead/ui/icon-button";
import { Screen } from "@rockhead/ui/screen";
import { Text } from "@rockhead/ui/text";
import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";

interface EditorFrameProps extends PropsWithChildren {
  readonly title: string;
  readonly locId?: string;
  readonly isInPane?: boolean;
  readonly headerActions?: ReactNode;
  readonly onClose: () => void;
}

/** The header of a form: a screen's own, or a smaller one inside a tablet's pane. */
export function EditorFrame({
  title,
  locId,
  isInPane,
  headerActions,
  onClose,
  children,
}: EditorFrameProps): ReactElement {
  if (!isInPane) {
    return (
      <Screen isForm title={title} subtitle={locId} onBack={onClose} headerActions={headerActions}>
        {children}
      </Screen>
    );
  }
  return (
    <View className="flex-1">
      <View className="min-h-14 flex-row items-center pr-1 pl-4">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        {headerActions}
        <IconButton label="Close form" icon={X} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}
