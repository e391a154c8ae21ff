import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./icon-button";
import { Text } from "./text";

interface ScreenProps extends PropsWithChildren {
  readonly title: string;
  readonly subtitle?: string;
  /** Omitted on the first screen of a tab, which gets a large title instead. */
  readonly onBack?: () => void;
  /** Draws the back button as a cross. */
  readonly isForm?: boolean;
  readonly headerActions?: ReactNode;
}

/** The page and its header, inside the top and side safe areas. */
export function Screen({
  title,
  subtitle,
  onBack,
  isForm,
  headerActions,
  children,
}: ScreenProps): ReactElement {
  return (
    <View className="flex-1 bg-background px-safe pt-safe-or-2">
      <View
        className={`min-h-16 flex-row items-center gap-1 pb-2 ${onBack ? "px-2" : "px-4 pt-2"}`}
      >
        {onBack && <IconButton label="Back" icon={isForm ? X : ChevronLeft} onPress={onBack} />}
        <View className="flex-1">
          <Text
            role="heading"
            variant={onBack ? "heading" : "title"}
            numberOfLines={2}
            // The large title is one word, which would break beside the header's button if it grew.
            maxFontSizeMultiplier={onBack ? undefined : 1}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View className="flex-row items-center">{headerActions}</View>
      </View>
      {children}
    </View>
  );
}
