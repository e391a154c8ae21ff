/** Scenes are drawn in these units, whatever the size of the image. */
export const SCENE_WIDTH = 1200;
export const SCENE_HEIGHT = 900;

export type Rectangle = readonly [x: number, y: number, width: number, height: number];

export interface Scene {
  readonly context: CanvasRenderingContext2D;
  /** The same sequence for every image, so that screenshots are repeatable. */
  getRandomNumber(min: number, max: number): number;
}

/** Returns a JPEG data URI. */
export function renderScene(drawScene: (scene: Scene) => void, scale: number): string {
  const canvas = document.createElement("canvas");
  canvas.width = SCENE_WIDTH * scale;
  canvas.height = SCENE_HEIGHT * scale;
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The canvas has no 2d context");
  context.scale(scale, scale);

  let seed = 1;
  function getRandomNumber(min: number, max: number): number {
    seed = (seed * 48271) % 2147483647;
    return min + (seed / 2147483647) * (max - min);
  }

  drawScene({ context, getRandomNumber });
  drawVignette(context);
  return canvas.toDataURL("image/jpeg");
}

/** Scatters light and dark grains of up to `maxRadius` over `area`. */
export function drawGrains(
  { context, getRandomNumber }: Scene,
  [x, y, width, height]: Rectangle,
  maxRadius: number,
): void {
  const grainCount = (width * height) / (maxRadius * 30);
  for (let index = 0; index < grainCount; index += 1) {
    const radius = getRandomNumber(maxRadius / 4, maxRadius);
    const centerX = getRandomNumber(x, x + width);
    const centerY = getRandomNumber(y, y + height);
    context.fillStyle = `hsl(35 14% ${getRandomNumber(8, 80)}% / 0.35)`;
    context.beginPath();
    context.ellipse(centerX, centerY, radius, radius * 0.65, getRandomNumber(0, 3), 0, 2 * Math.PI);
    context.fill();
  }
}

export function drawRaisedPanel({ context }: Scene, area: Rectangle, color: string): void {
  context.save();
  context.shadowColor = "rgb(0 0 0 / 0.55)";
  context.shadowBlur = 18;
  context.shadowOffsetY = 6;
  context.fillStyle = color;
  context.fillRect(...area);
  context.restore();
}

function drawVignette(context: CanvasRenderingContext2D): void {
  const [x, y] = [SCENE_WIDTH / 2, SCENE_HEIGHT / 2];
  const gradient = context.createRadialGradient(x, y, 300, x, y, 800);
  gradient.addColorStop(0, "transparent");
  gradient.addColorStop(1, "rgb(0 0 0 / 0.4)");
  context.fillStyle = gradient;
  context.fillRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT);
}
