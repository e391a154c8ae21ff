import { OverlayButton } from "@rockhead/ui/overlay-button";
import { Image } from "expo-image";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { constrainZoom, NO_ZOOM, scaleZoom, type Size } from "../zoom-geometry";

const TOGGLED_SCALE = 3;
const TOGGLE_DURATION_MS = 200;
const UNMEASURED_SIZE: Size = { width: 1, height: 1 };

interface PinchZoomPhotoProps {
  readonly uri: string;
  readonly label: string;
}

/** Fills its parent. Zooms by pinch, double tap, or a button that also works in gloves. */
export function PinchZoomPhoto({ uri, label }: PinchZoomPhotoProps): ReactElement {
  const [frame, setFrame] = useState(UNMEASURED_SIZE);
  const [image, setImage] = useState(UNMEASURED_SIZE);
  const zoom = useSharedValue(NO_ZOOM);
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const toggleZoom = (x: number, y: number): void => {
    "worklet";
    const target =
      zoom.get().scale > 1 ? NO_ZOOM : scaleZoom(NO_ZOOM, TOGGLED_SCALE, { x, y }, frame);
    zoom.set(
      withTiming({ ...constrainZoom(target, image, frame) }, { duration: TOGGLE_DURATION_MS }),
    );
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      const scaledZoom = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame);
      zoom.set(constrainZoom(scaledZoom, image, frame));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        "worklet";
        const { scale, x, y } = zoom.get();
        zoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }, image, frame));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({ x, y }) => {
        "worklet";
        toggleZoom(x, y);
      }),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="absolute inset-0"
          onLayout={({ nativeEvent: { layout } }) =>
            setFrame({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="none"
              // A copy reduced to the frame's size would blur when zoomed.
              allowDownscaling={false}
              onLoad={({ source }) => setImage({ width: source.width, height: source.height })}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute top-3 right-3">
        <OverlayButton
          label="Zoom in or out"
          icon={ZoomIn}
          onPress={() => toggleZoom(frame.width / 2, frame.height / 2)}
        />
      </View>
    </>
  );
}
