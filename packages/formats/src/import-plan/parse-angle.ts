import { parseDecimal } from "@rockhead/domain/numbers";

const AXES = {
  lat: { maxDegrees: 90, pattern: /^([-+−NS]?)\s*(\d[^NS+-]*)([NS]?)$/i },
  lon: { maxDegrees: 180, pattern: /^([-+−EW]?)\s*(\d[^EW+-]*)([EW]?)$/i },
};
const PART_SEPARATOR = /[\s:°º'′’"″”]+/;
const PARTS_PER_DEGREE = [1, 60, 3600];

/** Reads "-1.5", "1,5 W", "-1:30:00" or 1°30'00"W as degrees. Returns null for any other `text`. */
export function parseAngle(text: string, axis: keyof typeof AXES): number | null {
  const { maxDegrees, pattern } = AXES[axis];
  const [, prefix = "", body, suffix = ""] = pattern.exec(text) ?? [];
  if (body === undefined || (prefix && suffix)) return null;

  let degrees = 0;
  for (const [index, partText] of body.split(PART_SEPARATOR).filter(Boolean).entries()) {
    const part = parseDecimal(partText);
    const divisor = PARTS_PER_DEGREE[index];
    if (part === null || divisor === undefined || (index > 0 && part >= 60)) return null;
    degrees += part / divisor;
  }
  if (degrees > maxDegrees) return null;
  return /[-−SW]/i.test(prefix + suffix) ? -degrees : degrees;
}
