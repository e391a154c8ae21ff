import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import OctagonX from "lucide-react-native/icons/octagon-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Action } from "./button";
import { Icon, type IconGlyph } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";
import { type Tone, TONES } from "./tone";

const TONE_ICONS = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  critical: OctagonX,
};

/** Read out before the message, since a screen reader conveys neither colour nor icon. */
const ALERT_PREFIXES: Partial<Record<Tone, string>> = { warning: "Warning", critical: "Problem" };

interface NoticeProps {
  readonly message: string;
  readonly tone?: Tone;
  readonly icon?: IconGlyph;
  readonly actions?: readonly Action[];
}

export function Notice({ message, tone = "info", icon, actions = [] }: NoticeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  const alertPrefix = ALERT_PREFIXES[tone];
  return (
    <View className={`flex-row gap-2 rounded-xl p-3 ${backgroundClass}`}>
      <Icon glyph={icon ?? TONE_ICONS[tone]} size={20} color={color} />
      <View className="flex-1">
        <Text
          variant="label"
          color={color}
          role={alertPrefix ? "alert" : undefined}
          aria-label={alertPrefix && `${alertPrefix}: ${message}`}
          aria-live="polite"
        >
          {message}
        </Text>
        {actions.length > 0 && (
          <View className="-mt-2 -mb-3 flex-row flex-wrap gap-x-6">
            {actions.map((action) => (
              <Pressable
                key={action.label}
                onPress={() => action.onPress()}
                className="min-h-12 min-w-12 shrink justify-center"
              >
                <Text variant="label" color={color} className="underline">
                  {action.label}
                </Text>
              </Pressable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
