/** `widthMm` runs across the roll and `heightMm` along it. */
export interface LabelSize {
  readonly widthMm: number;
  readonly heightMm: number;
}

export const DEFAULT_LABEL_SIZE: LabelSize = { widthMm: 75, heightMm: 50 };

/** A short and a long label for each of 2-inch, 3-inch and 4-inch printers. */
export const LABEL_SIZES: readonly LabelSize[] = [
  { widthMm: 50, heightMm: 25 },
  { widthMm: 50, heightMm: 75 },
  DEFAULT_LABEL_SIZE,
  { widthMm: 75, heightMm: 100 },
  { widthMm: 100, heightMm: 50 },
  { widthMm: 100, heightMm: 150 },
];

/** "75 × 50 mm" */
export function formatLabelSize({ widthMm, heightMm }: LabelSize): string {
  return `${widthMm} × ${heightMm} mm`;
}
