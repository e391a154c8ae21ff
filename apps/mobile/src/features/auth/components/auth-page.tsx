import { ScrollBody } from "@rockhead/ui/scroll-body";
import { Text } from "@rockhead/ui/text";
import type { PropsWithChildren, ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { BrandPanel } from "./brand-panel";

/** Below this, as on a phone in landscape, the form needs the space above it. */
const MIN_PADDED_HEIGHT = 600;

interface AuthPageProps extends PropsWithChildren {
  readonly title: string;
}

/** The frame of the signed-out screens. On a tablet the brand is a pane beside the form. */
export function AuthPage({ title, children }: AuthPageProps): ReactElement {
  const hasTopPadding = useWindowDimensions().height >= MIN_PADDED_HEIGHT;

  return (
    <View className="flex-1 flex-row bg-background px-safe pt-safe">
      <View className="hidden flex-1 p-4 pb-safe-offset-4 md:flex">
        <BrandPanel isSpacious={hasTopPadding} />
      </View>
      <View className="flex-1">
        <ScrollBody
          className={`w-full max-w-md self-center pt-4 md:px-8 ${hasTopPadding ? "md:pt-32" : ""}`}
        >
          <View className="min-h-52 md:hidden">
            <BrandPanel />
          </View>
          <Text role="heading" variant="heading" className="text-2xl">
            {title}
          </Text>
          {children}
        </ScrollBody>
      </View>
    </View>
  );
}
