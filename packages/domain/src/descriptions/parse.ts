import { getSentenceKind, type SentenceKind } from "./compose";
import type { DescriptionSlotKey, DescriptionTerms } from "./default-terms";
import { findPhrases } from "./phrases";
import { removeInapplicableSlots } from "./selection";
import { DESCRIPTION_SLOTS, type Selection } from "./slots";

/** The inverse of `composeText`. Words of `text` that are not in `terms` are ignored. */
export function parseSelection(text: string, terms: DescriptionTerms): Selection {
  const sentences = text.split(/\.\s+/);
  const principal = parsePrincipal(sentences[0] ?? "", terms);
  const selection: Partial<Record<DescriptionSlotKey, string[]>> = {};

  sentences.forEach((sentence, index) => {
    const kind = classifySentence(sentence, index);
    const candidates = DESCRIPTION_SLOTS.filter(
      ({ key, mode }) => mode !== "principal" && getSentenceKind(key, principal) === kind,
    ).flatMap(({ key }) => terms[key].map((term) => ({ key, term })));

    for (const [phrase] of findPhrases(
      sentence,
      candidates.map(({ term }) => term),
    )) {
      const match = candidates.find(({ term }) => term.toLowerCase() === phrase.toLowerCase());
      if (match) (selection[match.key] ??= []).push(match.term);
    }
  });
  return removeInapplicableSlots({ ...selection, ...principal });
}

function parsePrincipal(sentence: string, terms: DescriptionTerms): Selection {
  const [match] = findPhrases(sentence, [...terms.soil, ...terms.rock], { isCaseSensitive: true });
  if (!match) return {};
  return terms.soil.includes(match[0]) ? { soil: [match[0]] } : { rock: [match[0]] };
}

function classifySentence(sentence: string, index: number): SentenceKind {
  if (index === 0) return "main";
  if (sentence.startsWith("Sand is ")) return "sand";
  return sentence.startsWith("Gravel is ") ? "gravel" : "note";
}
