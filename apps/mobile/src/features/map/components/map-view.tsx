import { calculateGridDistanceM } from "@rockhead/domain/coordinates";
import {
  convertToScreen,
  findTappedMarker,
  layOutMap,
  type MapSize,
  type Point,
  projectGeographicPosition,
} from "@rockhead/domain/map";
import { Text } from "@rockhead/ui/text";
import { useToast } from "@rockhead/ui/toast";
import { type ReactElement, type Ref, useImperativeHandle, useState } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { listControlBoxes } from "../control-layout";
import type { MapModel } from "../map-model";
import { type MapViewport, useMapViewport } from "../use-map-viewport";
import type { UserPosition } from "../use-user-position";
import { GridLayer } from "./grid-layer";
import { LocatorInset } from "./locator-inset";
import { MapControls } from "./map-controls";
import { MapGestures } from "./map-gestures";
import { MapScale } from "./map-scale";
import { MarkerLayer } from "./marker-layer";
import { TileLayer } from "./tile-layer";
import { UserMarker } from "./user-marker";

const REGION_WIDTH_M = 400_000;
/** Zooming cannot separate pins that are closer than this. */
const MIN_SEPARABLE_DISTANCE_M = 0.25;

export type MapViewHandle = Pick<MapViewport, "showPosition">;

interface MapViewProps {
  readonly model: MapModel;
  readonly user: UserPosition;
  readonly selectedId: string | null;
  readonly onSelect: (locationId: string | null) => void;
  readonly ref: Ref<MapViewHandle>;
}

/** Holds the viewport itself, so that a gesture does not render the list again. */
export function MapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<MapSize | null>(null);

  function updateSize({ width, height }: MapSize): void {
    // A covered screen can be laid out with no size.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      testID="map-view"
      className="flex-1"
      onLayout={({ nativeEvent }) => updateSize(nativeEvent.layout)}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap({
  model,
  user,
  selectedId,
  onSelect,
  size,
  ref,
}: MapViewProps & { readonly size: MapSize }): ReactElement {
  const showToast = useToast();
  const { viewport, updateViewport, showPosition, showPins, showAllPins } = useMapViewport(
    model.pins,
    size,
  );
  const { georeference } = model.projection;
  const layout = layOutMap({ ...model, viewport, selectedId, obstacles: listControlBoxes(size) });
  const userPosition = user.fix && projectGeographicPosition(user.fix, model.projection);
  useImperativeHandle(ref, () => ({ showPosition }));

  function selectMarkerAt(point: Point): void {
    const pins = findTappedMarker(layout.markers, point)?.pins;
    const isSeparable = pins?.some(
      ({ position }) =>
        calculateGridDistanceM(position, pins[0].position) > MIN_SEPARABLE_DISTANCE_M,
    );
    if (pins && isSeparable) showPins(pins);
    else onSelect(pins?.[0].id ?? null);
  }

  function showUser(): void {
    if (userPosition) showPosition(userPosition);
    else if (user.fix) showToast({ message: "GPS can’t place you on this project’s grid." });
    else user.requestPosition();
  }

  return (
    <>
      <MapGestures updateViewport={updateViewport} onTap={selectMarkerAt}>
        <Svg {...size}>
          {layout.isRegional && georeference ? (
            <TileLayer viewport={viewport} georeference={georeference} />
          ) : (
            <GridLayer layout={layout} size={size} />
          )}
          {user.fix && userPosition && (
            <UserMarker
              {...convertToScreen(userPosition, viewport)}
              accuracyRadius={user.fix.accuracyM / viewport.metresPerPixel}
            />
          )}
          <MarkerLayer layout={layout} />
        </Svg>
      </MapGestures>
      {layout.isRegional && (
        <Text
          variant="caption"
          className="absolute top-0 left-0 rounded-br-lg bg-card py-1 pr-2 pl-3"
        >
          Made with Natural Earth
        </Text>
      )}
      {georeference && (
        <LocatorInset
          georeference={georeference}
          onPress={() =>
            updateViewport(() => ({
              ...size,
              center: georeference.planeAnchor,
              metresPerPixel: REGION_WIDTH_M / size.width,
            }))
          }
        />
      )}
      <MapScale {...layout.scaleBar} />
      <MapControls updateViewport={updateViewport} showAllPins={showAllPins} onLocate={showUser} />
    </>
  );
}
