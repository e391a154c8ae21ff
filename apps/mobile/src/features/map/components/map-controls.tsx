import { zoomViewport } from "@rockhead/domain/map";
import { IconButton } from "@rockhead/ui/icon-button";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Maximize from "lucide-react-native/icons/maximize";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { MapViewport } from "../use-map-viewport";

const ZOOM_STEP = 2;

interface MapControlsProps extends Pick<MapViewport, "updateViewport" | "showAllPins"> {
  readonly onLocate: () => void;
}

/** Buttons for what is hard to do by pinching in gloves. */
export function MapControls({
  updateViewport,
  showAllPins,
  onLocate,
}: MapControlsProps): ReactElement {
  const zoomBy = (factor: number): void =>
    updateViewport((current) => zoomViewport(current, factor));
  return (
    <View className="absolute right-2 bottom-2 flex-row rounded-2xl border border-border bg-card shadow-sm">
      <IconButton label="Zoom out" icon={Minus} onPress={() => zoomBy(1 / ZOOM_STEP)} />
      <IconButton label="Zoom in" icon={Plus} onPress={() => zoomBy(ZOOM_STEP)} />
      <IconButton label="Show all locations" icon={Maximize} onPress={showAllPins} />
      <IconButton label="Show my position" icon={LocateFixed} onPress={onLocate} />
    </View>
  );
}
