import { getMaterial, type Material, type MaterialKey } from "./materials";

/** The first match applies, so that "cement bentonite grout" is grout. */
const BACKFILL_PATTERNS: readonly (readonly [pattern: RegExp, key: MaterialKey])[] = [
  [/\b904\b|grout/i, "grout"],
  [/\b903\b|bentonite/i, "bentonite"],
  [/\b906\b|concrete|cement/i, "concrete"],
  [/\b905\b|arisings|spoil/i, "arisings"],
  [/\b902\b|gravel|shingle/i, "gravel"],
  [/\b901\b|sand/i, "sand"],
  [/\b907\b|asphalt|tarmac|bitum/i, "asphalt"],
  [/topsoil|turf/i, "topsoil"],
];

/** The backfill material that `text` names, in words or by its AGS legend code. */
export function resolveBackfillMaterial(text: string): Material {
  return getMaterial(BACKFILL_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? "unknown");
}
