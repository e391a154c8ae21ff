import { panViewport, type Point, zoomViewport } from "@rockhead/domain/map";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import type { MapViewport } from "../use-map-viewport";

const MAX_TAP_MOVEMENT = 10;

interface MapGesturesProps extends PropsWithChildren, Pick<MapViewport, "updateViewport"> {
  readonly onTap: (point: Point) => void;
}

/** The callbacks run in JavaScript, because clusters and labels are laid out again as the view moves. */
export function MapGestures({ updateViewport, onTap, children }: MapGesturesProps): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(MAX_TAP_MOVEMENT)
    .onChange(({ changeX: x, changeY: y }) =>
      updateViewport((current) => panViewport(current, { x, y })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      updateViewport((current) => zoomViewport(current, scaleChange, { x, y })),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_MOVEMENT)
    .onStart(({ x, y }) => onTap({ x, y }));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View
        accessible
        role="img"
        aria-label="Plan of the locations in the list"
        collapsable={false}
        className="absolute inset-0"
      >
        {children}
      </View>
    </GestureDetector>
  );
}
