import { ImageManipulator } from "expo-image-manipulator";

import { resizeImage } from "../resize-image";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function stubSourceImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: "file:///output.jpg" })),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

test.each([
  ["landscape", 4032, 3024, { width: 2048 }],
  ["portrait", 3024, 4032, { height: 2048 }],
])("a %s image is resized by its long edge", async (_orientation, width, height, expectedSize) => {
  const { context } = stubSourceImage(width, height);

  await resizeImage("file:///source.jpg", 2048);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test("a small image is not enlarged", async () => {
  const { context } = stubSourceImage(1600, 1200);

  expect(await resizeImage("file:///source.jpg", 2048)).toBe("file:///output.jpg");
  expect(context.resize).not.toHaveBeenCalled();
});

test("native bitmaps are released when the save fails", async () => {
  const { image, context } = stubSourceImage(4032, 3024);
  image.saveAsync.mockRejectedValue(new Error("ENOSPC"));

  await expect(resizeImage("file:///source.jpg", 2048)).rejects.toThrow("ENOSPC");

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});
