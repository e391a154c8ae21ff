import { capitalizeText, joinPhrases } from "../text";
import type { DescriptionSlotKey } from "./default-terms";
import { continueText } from "./phrases";
import { isPrincipalSoil, VERY_COARSE_SOILS, type Selection } from "./slots";

export interface ComposedText {
  /** The first sentence up to and including the principal type, without a leading capital. */
  readonly head: string;
  readonly tail: string;
}

/** The sentence of a description in which a slot's terms are written. */
export type SentenceKind = "main" | "sand" | "gravel" | "note";

const MOTTLED = "mottled";
const SHADES = ["light", "pale", "dark"];

export function composeText(selection: Selection): ComposedText {
  const main = filterSelection(selection, "main");
  const origin = formatClause("", joinWords(main.origin), ":");
  const principal = joinWords(main.soil) || joinWords(main.rock);
  if (!principal) return { head: origin, tail: "" };

  const phrase = joinWords([
    joinRange(main.consistency),
    joinRange(main.density),
    joinRange(main.strength),
    joinWords(main.structure),
    formatColors(main.color),
    joinWords(main.secondary),
    formatParticles(main),
    formatClause("", joinRange(main.grainSize), " grained"),
    principal,
  ]);
  const ending = formatClause(" ", joinWords([formatLithology(main), formatInclusions(main)]));
  return {
    head: origin ? continueText(`${origin} `, phrase) : phrase,
    tail: joinWords([`${ending}.`, ...formatFurtherSentences(selection)]),
  };
}

/** Particles of the principal soil are described before its name, and others in their own sentence. */
export function getSentenceKind(slotKey: DescriptionSlotKey, selection: Selection): SentenceKind {
  switch (slotKey) {
    case "sandSize":
      return isPrincipalSoil(selection, ["sand"]) ? "main" : "sand";
    case "gravelSize":
      return isPrincipalSoil(selection, ["gravel"]) ? "main" : "gravel";
    case "gravelShape":
    case "gravelLithology":
      return isPrincipalSoil(selection, ["gravel", ...VERY_COARSE_SOILS]) ? "main" : "gravel";
    case "weathering":
    case "discontinuities":
    case "observations":
    case "geologicalUnit":
      return "note";
    default:
      return "main";
  }
}

function filterSelection(selection: Selection, kind: SentenceKind): Selection {
  return Object.fromEntries(
    Object.entries(selection).filter(
      ([slotKey]) => getSentenceKind(slotKey as DescriptionSlotKey, selection) === kind,
    ),
  );
}

function formatFurtherSentences(selection: Selection): string[] {
  const gravel = filterSelection(selection, "gravel");
  return [
    formatClause("Sand is ", formatParticles(filterSelection(selection, "sand")), "."),
    formatClause("Gravel is ", joinWords([formatParticles(gravel), formatLithology(gravel)]), "."),
    formatClause("", joinWords(selection.weathering), "."),
    formatClause("Discontinuities are ", joinRange(selection.discontinuities), "."),
    ...(selection.observations ?? []).map((observation) => `${observation}.`),
    formatClause("(", joinWords(selection.geologicalUnit), ")"),
  ].map(capitalizeText);
}

function formatParticles({ gravelShape, gravelSize, sandSize }: Selection): string {
  return joinWords([joinRange(gravelShape), joinRange(gravelSize), joinRange(sandSize)]);
}

function formatLithology({ gravelLithology }: Selection): string {
  return formatClause("of ", joinPhrases(gravelLithology));
}

function formatInclusions({ cobbleContent, inclusionFrequency, inclusions }: Selection): string {
  const inclusionText = joinWords([joinWords(inclusionFrequency), joinPhrases(inclusions)]);
  return formatClause(
    "with ",
    joinPhrases([joinWords(cobbleContent), inclusionText].filter(Boolean)),
  );
}

/** Terms selected after "mottled" describe the mottling. */
function formatColors(terms: readonly string[] = []): string {
  const index = terms.indexOf(MOTTLED);
  if (index < 0) return formatColor(terms);
  return joinWords([
    formatColor(terms.slice(0, index)),
    MOTTLED,
    formatColor(terms.slice(index + 1)),
  ]);
}

function formatColor(terms: readonly string[]): string {
  const shades = terms.filter((term) => SHADES.includes(term));
  const tints = terms.filter((term) => term.endsWith("ish"));
  const hues = terms.filter((term) => !shades.includes(term) && !tints.includes(term));
  return joinWords([joinRange(shades), ...tints, joinPhrases(hues)]);
}

function formatClause(prefix: string, content: string, suffix = ""): string {
  return content && prefix + content + suffix;
}

function joinWords(words: readonly string[] = []): string {
  return words.filter(Boolean).join(" ");
}

function joinRange(terms: readonly string[] = []): string {
  return terms.join(" to ");
}
