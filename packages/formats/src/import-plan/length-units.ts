import { convertToMetres } from "@rockhead/domain/units";

const DATUM_SUFFIX = /(a?od|bgl|asl)$/;
const UNITS: readonly (readonly [pattern: RegExp, metresPerUnit: number])[] = [
  [/^(m|met(re|er)s?)$/, 1],
  [/^cm$/, 0.01],
  [/^mm$/, 0.001],
  [/^(ft|feet)$/, convertToMetres(1, "ft")],
];

/** Reads a `unit` such as "m", "m AOD" or "ft". Returns null if it is not a unit of length. */
export function findMetresPerUnit(unit: string): number | null {
  const name = unit
    .toLowerCase()
    .replace(/[\s._]/g, "")
    .replace(DATUM_SUFFIX, "");
  return UNITS.find(([pattern]) => pattern.test(name))?.[1] ?? null;
}
