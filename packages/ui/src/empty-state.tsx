import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { type Action, Button } from "./button";
import { Icon, type IconGlyph } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  readonly icon: IconGlyph;
  readonly title: string;
  readonly message: string;
  readonly action?: Action & { readonly isBusy?: boolean };
}

/** Fills a screen or pane that has nothing to show: empty, failed, offline or not permitted. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 p-6"
    >
      <View className="mb-2 size-18 items-center justify-center rounded-full bg-primary-soft">
        <Icon glyph={icon} size={32} color="primary" />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted-foreground" className="max-w-sm text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-4 px-6" />}
    </ScrollView>
  );
}
