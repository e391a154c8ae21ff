import { BASELINE_OFFSET, type Box } from "@rockhead/domain/strip-log";
import { BODY_FONT_FAMILIES } from "@rockhead/ui/fonts";
import { type ColorToken, useThemeColor } from "@rockhead/ui/theme-color";
import type { ReactElement } from "react";
import { Text } from "react-native-svg";

interface CenteredTextProps {
  readonly text: string;
  readonly box: Box;
  readonly fontSize: number;
  readonly color: ColorToken;
  readonly weight?: keyof typeof BODY_FONT_FAMILIES;
}

export function CenteredText({
  text,
  box,
  fontSize,
  color,
  weight = "semibold",
}: CenteredTextProps): ReactElement {
  return (
    <Text
      x={box.x + box.width / 2}
      y={box.y + box.height / 2 + fontSize * BASELINE_OFFSET}
      fill={useThemeColor(color)}
      fontFamily={BODY_FONT_FAMILIES[weight]}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}
