import { type Dispatch, type ReactElement, type SetStateAction, useMemo, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { SignatureDrawing } from "./signature-drawing";
import { extendStroke, SIGNATURE_WIDTH, startStroke } from "./signature-path";

interface SignaturePadProps {
  readonly path: string;
  readonly onChangePath: Dispatch<SetStateAction<string>>;
}

export function SignaturePad({ path, onChangePath }: SignaturePadProps): ReactElement {
  const [width, setWidth] = useState(SIGNATURE_WIDTH);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("signature-pad")
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin((point) => onChangePath((current) => startStroke(current, point, width)))
        .onUpdate((point) => onChangePath((current) => extendStroke(current, point, width))),
    [onChangePath, width],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Signature box"
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="aspect-3/1 w-full overflow-hidden rounded-xl border border-input-border bg-paper"
      >
        <View className="absolute right-4 bottom-6 left-4 h-px bg-input-border" />
        <SignatureDrawing path={path} />
      </View>
    </GestureDetector>
  );
}
