import type { DescriptionTerms } from "../descriptions";
import { splitTokens, startsWithPunctuation } from "./tokens";

/** Only this many of the newest descriptions are counted, so cost does not grow with a project. */
export const RECENT_DESCRIPTION_LIMIT = 300;

const MAX_CONTEXT_LENGTH = 4;
/** Marks the start and the end of a description. No text splits into an empty token. */
const BOUNDARY_TOKEN = "";

/** The tokens that followed one context, and the contexts that are longer by one earlier token. */
interface ContextNode {
  totalCount: number;
  readonly counts: Map<string, number>;
  readonly children: Map<string, ContextNode>;
}

export interface TokenPrediction {
  readonly token: string;
  readonly probability: number;
}

/** Counts of word sequences (n-grams) in a project's recent descriptions. */
export class SuggestionModel {
  private readonly root = createNode();
  private readonly recentSequences: string[][] = [];

  /** `descriptions` are ordered from oldest to newest. `terms` seed the vocabulary. */
  constructor(terms: DescriptionTerms, descriptions: readonly string[] = []) {
    for (const term of Object.values(terms).flat()) this.countSequence(splitTokens(term), 1);
    for (const text of descriptions.slice(-RECENT_DESCRIPTION_LIMIT)) this.addDescription(text);
  }

  /** Counts `description`, and subtracts the oldest one past `RECENT_DESCRIPTION_LIMIT`. */
  addDescription(description: string): void {
    const sequence = [BOUNDARY_TOKEN, ...splitTokens(description), BOUNDARY_TOKEN];
    this.countSequence(sequence, 1);
    this.recentSequences.push(sequence);
    if (this.recentSequences.length > RECENT_DESCRIPTION_LIMIT) {
      this.countSequence(this.recentSequences.shift() ?? [], -1);
    }
  }

  /**
   * The tokens that start with `prefix` in any case, most probable after `precedingTokens` first.
   * Contexts of each length are mixed by Witten-Bell interpolation, which has no parameter to tune.
   * Punctuation is predicted only where it has occurred before.
   */
  predictTokens(precedingTokens: readonly string[], prefix: string): TokenPrediction[] {
    const contexts = this.findContexts(precedingTokens);
    const hasFollowedContext = (token: string): boolean =>
      contexts.some((node) => node !== this.root && node.counts.has(token));
    return mixCounts(contexts, prefix.toLowerCase())
      .filter(({ token }) => token !== BOUNDARY_TOKEN)
      .filter(({ token }) => !startsWithPunctuation(token) || hasFollowedContext(token));
  }

  /** The most probable token after `precedingTokens`, unless the description probably ends there. */
  predictContinuation(precedingTokens: readonly string[]): TokenPrediction | undefined {
    const contexts = this.findContexts(precedingTokens).filter((node) => node !== this.root);
    const [prediction] = mixCounts(contexts, "");
    return prediction?.token === BOUNDARY_TOKEN ? undefined : prediction;
  }

  /** The counted contexts that `tokens` end with, longest first. */
  private findContexts(tokens: readonly string[]): ContextNode[] {
    const nodes = [this.root];
    for (const token of [BOUNDARY_TOKEN, ...tokens].slice(-MAX_CONTEXT_LENGTH).reverse()) {
      const child = nodes[0]?.children.get(token.toLowerCase());
      if (!child) break;
      nodes.unshift(child);
    }
    return nodes;
  }

  private countSequence(tokens: readonly string[], delta: 1 | -1): void {
    const keys = tokens.map((token) => token.toLowerCase());
    tokens.forEach((token, index) => {
      if (index === 0 && token === BOUNDARY_TOKEN) return;
      let node = this.root;
      updateCount(node, token, delta);
      for (const key of keys.slice(Math.max(0, index - MAX_CONTEXT_LENGTH), index).reverse()) {
        const child = node.children.get(key) ?? createNode();
        updateCount(child, token, delta);
        if (child.totalCount > 0) node.children.set(key, child);
        else node.children.delete(key);
        node = child;
      }
    });
  }
}

function createNode(): ContextNode {
  return { totalCount: 0, counts: new Map(), children: new Map() };
}

function updateCount(node: ContextNode, token: string, delta: number): void {
  const count = (node.counts.get(token) ?? 0) + delta;
  if (count > 0) node.counts.set(token, count);
  else node.counts.delete(token);
  node.totalCount += delta;
}

function mixCounts(contexts: readonly ContextNode[], lowerCasePrefix: string): TokenPrediction[] {
  const probabilities = new Map<string, number>();
  let remainingWeight = 1;
  for (const { counts, totalCount } of contexts) {
    const weightPerCount = remainingWeight / (totalCount + counts.size);
    for (const [token, count] of counts) {
      if (!token.toLowerCase().startsWith(lowerCasePrefix)) continue;
      probabilities.set(token, (probabilities.get(token) ?? 0) + count * weightPerCount);
    }
    remainingWeight = weightPerCount * counts.size;
  }
  return [...probabilities]
    .map(([token, probability]) => ({ token, probability }))
    .sort((left, right) => right.probability - left.probability);
}
