import type { GridPosition } from "@rockhead/domain/coordinates";
import { fitViewport, type MapPin, type MapSize, type Viewport } from "@rockhead/domain/map";
import { useMemo, useState } from "react";

import { getContentBox } from "./control-layout";

/** Neighbouring holes are told apart at this scale. */
const SITE_METRES_PER_PIXEL = 1;

export interface MapViewport {
  readonly viewport: Viewport;
  readonly updateViewport: (update: (current: Viewport) => Viewport) => void;
  /** Centres `position`, and zooms in to site scale if the view is wider. */
  readonly showPosition: (position: GridPosition) => void;
  readonly showPins: (pins: readonly MapPin[]) => void;
  readonly showAllPins: () => void;
}

/** Until the user moves it, the view fits `pins`, also as they or `size` change. */
export function useMapViewport(pins: readonly MapPin[], size: MapSize): MapViewport {
  const [movedViewport, setMovedViewport] = useState<Viewport | null>(null);
  const fittedViewport = useMemo(() => fitPins(pins, size), [pins, size]);

  const updateViewport: MapViewport["updateViewport"] = (update) =>
    setMovedViewport((current) => update({ ...(current ?? fittedViewport), ...size }));

  return {
    viewport: { ...(movedViewport ?? fittedViewport), ...size },
    updateViewport,
    showPosition: (center) =>
      updateViewport((current) => ({
        ...current,
        center,
        metresPerPixel: Math.min(current.metresPerPixel, SITE_METRES_PER_PIXEL),
      })),
    showPins: (shownPins) => setMovedViewport(fitPins(shownPins, size)),
    showAllPins: () => setMovedViewport(null),
  };
}

function fitPins(pins: readonly MapPin[], size: MapSize): Viewport {
  return fitViewport(
    pins.map(({ position }) => position),
    size,
    getContentBox(size),
  );
}
