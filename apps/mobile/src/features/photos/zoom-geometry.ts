import { clampNumber } from "@rockhead/domain/numbers";

export const MAX_SCALE = 6;

export interface Size {
  readonly width: number;
  readonly height: number;
}

interface Point {
  readonly x: number;
  readonly y: number;
}

/** `x` and `y` are the offset of the image's centre from the frame's centre. */
export interface Zoom extends Point {
  readonly scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Keeps the pixel under `focus` still. `focus` is measured from the top left of `frame`. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, frame: Size): Zoom {
  "worklet";
  const scale = clampNumber(zoom.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  return {
    scale,
    x: focusX + (zoom.x - focusX) * appliedFactor,
    y: focusY + (zoom.y - focusY) * appliedFactor,
  };
}

/** Stops the edges of `image`, which fits inside `frame` at scale 1, from moving into view. */
export function constrainZoom(zoom: Zoom, image: Size, frame: Size): Zoom {
  "worklet";
  const imageScale = zoom.scale * Math.min(frame.width / image.width, frame.height / image.height);
  const maxX = Math.max(0, (image.width * imageScale - frame.width) / 2);
  const maxY = Math.max(0, (image.height * imageScale - frame.height) / 2);
  return {
    scale: zoom.scale,
    x: clampNumber(zoom.x, -maxX, maxX),
    y: clampNumber(zoom.y, -maxY, maxY),
  };
}
