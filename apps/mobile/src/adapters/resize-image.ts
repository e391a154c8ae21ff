import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.8;

export async function resizeImage(sourceUri: string, maxEdgePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Each holds a native bitmap, which would otherwise stay until the next garbage collection.
  const nativeObjects: { release(): void }[] = [context];
  try {
    // Rendering applies the EXIF orientation, so these are the dimensions that the user sees.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    const { width, height } = image;
    if (Math.max(width, height) > maxEdgePx) {
      const size = width >= height ? { width: maxEdgePx } : { height: maxEdgePx };
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
