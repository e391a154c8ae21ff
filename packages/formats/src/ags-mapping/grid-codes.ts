const STANDARD_GRIDS = [
  { code: "OSGB", epsgCode: 27700 },
  { code: "OSI", epsgCode: 29903 },
  { code: "ITM", epsgCode: 2157 },
];

/** The LOCA_GREF code of a national grid. */
export function formatGridCode(epsgCode: number): string {
  return STANDARD_GRIDS.find((grid) => grid.epsgCode === epsgCode)?.code ?? `EPSG:${epsgCode}`;
}

/** The EPSG code that a LOCA_GREF `code` names, if any. */
export function parseGridCode(code: string): number | null {
  const digits = /^EPSG:?\s*(\d+)$/i.exec(code)?.[1];
  if (digits !== undefined) return Number(digits);
  return STANDARD_GRIDS.find((grid) => grid.code === code.toUpperCase())?.epsgCode ?? null;
}
