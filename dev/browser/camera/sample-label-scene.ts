import { encodeCode128 } from "@rockhead/domain/barcodes";

import { drawGrains, drawRaisedPanel, type Scene, SCENE_HEIGHT, SCENE_WIDTH } from "./scene";

const BARCODE = "P01-BH1-S3";
const LABEL_X = 435;
const LABEL_WIDTH = 330;

/** The lid of a labelled sample tub, seen from above. */
export function drawSampleLabelScene(scene: Scene): void {
  const { context } = scene;
  context.fillStyle = "#4d4236";
  context.fillRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT);
  drawGrains(scene, [0, 0, SCENE_WIDTH, SCENE_HEIGHT], 7);

  context.fillStyle = "#35506e";
  context.strokeStyle = "#26394f";
  context.lineWidth = 26;
  context.beginPath();
  context.arc(600, 450, 310, 0, 2 * Math.PI);
  context.fill();
  context.stroke();

  drawRaisedPanel(scene, [LABEL_X, 355, LABEL_WIDTH, 190], "#ecebe5");
  context.fillStyle = "#1c1c1c";
  context.textAlign = "center";
  context.font = "bold 24px sans-serif";
  context.fillText("BH1 · S3 · U100", 600, 392);
  context.fillText(BARCODE, 600, 526);

  const symbol = encodeCode128(BARCODE);
  if (!symbol) throw new Error(`BARCODE "${BARCODE}" is not encodable in Code 128`);
  const moduleWidth = LABEL_WIDTH / symbol.moduleCount;
  for (const bar of symbol.bars) {
    context.fillRect(LABEL_X + bar.x * moduleWidth, 408, bar.width * moduleWidth, 88);
  }
}
