/** The customary AGS legend codes that a description can produce, with their labels. */
export const LEGEND_LABELS: Readonly<Record<string, string>> = {
  101: "TOPSOIL",
  102: "MADE GROUND",
  103: "ASPHALT",
  104: "CONCRETE",
  201: "CLAY",
  202: "Silty CLAY",
  203: "Sandy CLAY",
  204: "Gravelly CLAY",
  207: "Silty sandy CLAY",
  208: "Silty gravelly CLAY",
  211: "Silty sandy gravelly CLAY",
  220: "Sandy gravelly CLAY",
  301: "SILT",
  302: "Clayey SILT",
  303: "Sandy SILT",
  304: "Gravelly SILT",
  310: "Sandy gravelly SILT",
  401: "SAND",
  402: "Clayey SAND",
  403: "Silty SAND",
  404: "Gravelly SAND",
  410: "Clayey gravelly SAND",
  412: "Silty gravelly SAND",
  430: "SAND and GRAVEL",
  501: "GRAVEL",
  502: "Clayey GRAVEL",
  503: "Silty GRAVEL",
  504: "Sandy GRAVEL",
  509: "Clayey sandy GRAVEL",
  520: "Silty sandy GRAVEL",
  601: "PEAT",
  701: "COBBLES",
  730: "BOULDERS",
  801: "MUDSTONE",
  802: "SILTSTONE",
  803: "SANDSTONE",
  804: "LIMESTONE",
  805: "CHALK",
  806: "COAL",
  807: "BRECCIA",
  808: "CONGLOMERATE",
  809: "Fine grained IGNEOUS",
  810: "Medium grained IGNEOUS",
  811: "Coarse grained IGNEOUS",
  812: "Fine grained METAMORPHIC",
  813: "Medium grained METAMORPHIC",
  814: "Coarse grained METAMORPHIC",
  999: "VOID",
};

const CODES_BY_NAME = new Map([
  ...Object.entries(LEGEND_LABELS).map(([code, label]) => [label.toLowerCase(), code] as const),
  ["tarmac", "103"],
  ["tarmacadam", "103"],
  ["macadam", "103"],
  ["bitmac", "103"],
  ["boulder clay", "220"],
  ["shale", "801"],
  ["basalt", "809"],
  ["dolerite", "810"],
  ["granite", "811"],
  ["gabbro", "811"],
  ["slate", "812"],
  ["schist", "813"],
  ["gneiss", "814"],
  ["no recovery", "999"],
]);

/** In the order that `LEGEND_LABELS` writes them. */
const SECONDARY_TERMS = ["clayey", "silty", "sandy", "gravelly"];
const PRINCIPAL_NAMES = [...CODES_BY_NAME.keys()]
  .filter((name) => !SECONDARY_TERMS.some((term) => name.startsWith(term)))
  .sort((left, right) => right.length - left.length);
const PRINCIPAL_PATTERN = new RegExp(`\\b(?:${PRINCIPAL_NAMES.join("|")})\\b`, "gi");
/** These origins decide the legend whatever the soil is: in any case at the start or in brackets. */
const ORIGIN_PATTERNS = [/(?:^|[([])\s*(made ground|topsoil)\b/i, /\b(MADE GROUND|TOPSOIL)\b/];

/** The legend code of the material that `description` names, or null if it names none. */
export function suggestLegendCode(description: string): string | null {
  const origin = ORIGIN_PATTERNS.map((pattern) => pattern.exec(description)?.[1]).find(Boolean);
  if (origin) return findCode(origin);

  const matches = [...description.matchAll(PRINCIPAL_PATTERN)];
  const principal = matches.find(([name]) => /^[A-Z]{2}/.test(name)) ?? matches[0];
  if (!principal) return null;
  const precedingText = description.slice(0, principal.index).toLowerCase();
  const secondaryTerms = SECONDARY_TERMS.filter((term) => precedingText.includes(term));
  return findCode([...secondaryTerms, principal[0]].join(" ")) ?? findCode(principal[0]);
}

function findCode(name: string): string | null {
  return CODES_BY_NAME.get(name.toLowerCase()) ?? null;
}
