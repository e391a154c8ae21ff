import {
  drawGrains,
  drawRaisedPanel,
  type Rectangle,
  type Scene,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from "./scene";

const CHANNEL_X = 100;
const CHANNEL_LENGTH = 1000;
const CHANNEL_HEIGHT = 112;
const CHANNELS = [
  { y: 320, rockColor: "#b58d5c", recoveredLength: 1000 },
  { y: 450, rockColor: "#a39279", recoveredLength: 1000 },
  { y: 580, rockColor: "#70767d", recoveredLength: 820 },
];

/** A timber box of sandstone and mudstone core on gravel, with a title board and a scale. */
export function drawCoreBoxScene(scene: Scene): void {
  const { context } = scene;
  context.fillStyle = "#645d52";
  context.fillRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT);
  drawGrains(scene, [0, 0, SCENE_WIDTH, SCENE_HEIGHT], 10);
  drawGrains(scene, [0, 0, SCENE_WIDTH, SCENE_HEIGHT], 4);

  drawTitleBoard(scene);
  drawTimber(scene, [78, 298, 1044, 416]);
  for (const { y, rockColor, recoveredLength } of CHANNELS) {
    context.fillStyle = "#2e2317";
    context.fillRect(CHANNEL_X, y, CHANNEL_LENGTH, CHANNEL_HEIGHT);
    for (let offset = 6; offset < recoveredLength - 40;) {
      const length = Math.min(scene.getRandomNumber(50, 260), recoveredLength - offset - 8);
      drawCorePiece(scene, [CHANNEL_X + offset, y + 6, length, CHANNEL_HEIGHT - 12], rockColor);
      offset += length + 5;
    }
  }
  drawScaleBar(scene);
}

function drawTitleBoard(scene: Scene): void {
  const { context } = scene;
  drawRaisedPanel(scene, [390, 140, 420, 124], "#efeee8");
  context.fillStyle = "#20242c";
  context.textAlign = "center";
  context.font = "bold 40px sans-serif";
  context.fillText("ROTARY CORE", 600, 196);
  context.font = "30px sans-serif";
  context.fillText("Box 1 of 4", 600, 240);
}

function drawTimber(scene: Scene, area: Rectangle): void {
  const { context, getRandomNumber } = scene;
  const [x, y, width, height] = area;
  drawRaisedPanel(scene, area, "#cfae7a");
  context.fillStyle = "rgb(110 70 25 / 0.22)";
  for (let index = 0; index < 500; index += 1) {
    context.fillRect(getRandomNumber(x, x + width - 200), getRandomNumber(y, y + height), 200, 1);
  }
}

function drawCorePiece(scene: Scene, [x, y, width, height]: Rectangle, rockColor: string): void {
  const { context, getRandomNumber } = scene;
  const edgeYs = Array.from({ length: 7 }, (_, index) => y + (height * index) / 6);
  const outline = new Path2D();
  for (const edgeY of edgeYs) outline.lineTo(x + width + getRandomNumber(-7, 4), edgeY);
  for (const edgeY of edgeYs.reverse()) outline.lineTo(x + getRandomNumber(-4, 4), edgeY);

  context.save();
  context.clip(outline);
  context.fillStyle = rockColor;
  context.fill(outline);
  for (let beddingX = x; beddingX < x + width; beddingX += getRandomNumber(4, 26)) {
    context.fillStyle = `rgb(50 32 16 / ${getRandomNumber(0.02, 0.18)})`;
    context.fillRect(beddingX, y, getRandomNumber(1, 9), height);
  }
  drawGrains(scene, [x, y, width, height], 1.4);

  const shading = context.createLinearGradient(0, y, 0, y + height);
  shading.addColorStop(0, "rgb(0 0 0 / 0.5)");
  shading.addColorStop(0.3, "rgb(255 255 255 / 0.14)");
  shading.addColorStop(0.55, "transparent");
  shading.addColorStop(1, "rgb(0 0 0 / 0.7)");
  context.fillStyle = shading;
  context.fill(outline);
  context.restore();
}

function drawScaleBar(scene: Scene): void {
  drawRaisedPanel(scene, [CHANNEL_X, 746, CHANNEL_LENGTH, 22], "#efeee8");
  scene.context.fillStyle = "#b8322a";
  for (let offset = 0; offset < CHANNEL_LENGTH; offset += 200) {
    scene.context.fillRect(CHANNEL_X + offset, 746, 100, 22);
  }
}
