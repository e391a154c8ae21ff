import { useThemeColor } from "@rockhead/ui/theme-color";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from "./signature-path";

/** Fills its parent, whose background should be `bg-paper`. */
export function SignatureDrawing({ path }: { readonly path: string }): ReactElement {
  const inkColor = useThemeColor("ink");
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <Path
          d={path}
          fill="none"
          stroke={inkColor}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
