import { findNearestTarget, type StripLogTarget } from "@rockhead/domain/strip-log";
import { useRef, useState } from "react";
import type { GestureResponderEvent, ViewProps } from "react-native";

/** A touch that moves further than this vertically is a drag. */
const MAX_TAP_MOVEMENT = 16;

interface NearestTargetPress {
  /** The target under the current touch. */
  readonly pressedTarget: StripLogTarget | null;
  /** For a view whose top edge is at `offsetY` in the layout, and whose children take no touches. */
  readonly getResponderProps: (offsetY: number) => ViewProps;
}

/** Resolves each tap to the nearest of `targets`, which can be much smaller than a fingertip. */
export function useNearestTargetPress(
  targets: readonly StripLogTarget[],
  onPressTarget: (target: StripLogTarget) => void,
): NearestTargetPress {
  const [pressedTarget, setPressedTarget] = useState<StripLogTarget | null>(null);
  const startPageYRef = useRef(0);

  function getResponderProps(offsetY: number): ViewProps {
    const findTarget = ({ nativeEvent }: GestureResponderEvent): StripLogTarget | null =>
      findNearestTarget(targets, [nativeEvent.locationX, nativeEvent.locationY + offsetY]);
    return {
      onStartShouldSetResponder: () => true,
      onResponderGrant(event) {
        startPageYRef.current = event.nativeEvent.pageY;
        setPressedTarget(findTarget(event));
      },
      onResponderRelease(event) {
        const target = findTarget(event);
        const movement = Math.abs(event.nativeEvent.pageY - startPageYRef.current);
        setPressedTarget(null);
        if (target && movement <= MAX_TAP_MOVEMENT) onPressTarget(target);
      },
      onResponderTerminate: () => setPressedTarget(null),
    };
  }

  return { pressedTarget, getResponderProps };
}
