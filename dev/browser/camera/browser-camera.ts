import { createFakeCamera, type FakeCamera } from "../../fakes/fake-camera";
import { drawCoreBoxScene } from "./core-box-scene";
import { drawSampleLabelScene } from "./sample-label-scene";
import { renderScene } from "./scene";

const SCENES = { photo: drawCoreBoxScene, barcode: drawSampleLabelScene };
/** Makes a picture larger than a stored photo, so that the real resizing code runs. */
const PICTURE_SCALE = 2;

/** Shows and captures pictures drawn on a canvas, so the preview needs no webcam. */
export function createBrowserCamera(): FakeCamera {
  const previewUris: Partial<Record<keyof typeof SCENES, string>> = {};
  return createFakeCamera({
    takePicture: async () => renderScene(SCENES.photo, PICTURE_SCALE),
    getPreviewUri: (viewfinder) => (previewUris[viewfinder] ??= renderScene(SCENES[viewfinder], 1)),
  });
}
