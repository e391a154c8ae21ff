import { buildTree, type ExpressionNode } from "./expression-tree";
import { ExpressionError, parseSyntax } from "./syntax";

type ParseResult =
  | {
      readonly isValid: true;
      readonly root: ExpressionNode;
      readonly references: readonly string[];
    }
  | { readonly isValid: false; readonly message: string };

/** The pack editor parses at every key press, so the cache needs a bound. */
const MAX_CACHE_SIZE = 2000;
const resultBySource = new Map<string, ParseResult>();

export function parseExpression(source: string): ParseResult {
  const cachedResult = resultBySource.get(source);
  if (cachedResult) return cachedResult;
  if (resultBySource.size >= MAX_CACHE_SIZE) resultBySource.clear();
  const result = parseUncached(source);
  resultBySource.set(source, result);
  return result;
}

/** The distinct field keys in `source`, in written order. Empty if `source` is invalid. */
export function getReferences(source: string): readonly string[] {
  const result = parseExpression(source);
  return result.isValid ? result.references : [];
}

function parseUncached(source: string): ParseResult {
  try {
    const root = buildTree(parseSyntax(source));
    return { isValid: true, root, references: [...new Set(collectReferences(root))] };
  } catch (error) {
    if (error instanceof ExpressionError) return { isValid: false, message: error.message };
    throw error;
  }
}

function collectReferences(node: ExpressionNode): string[] {
  if (node.type === "literal") return [];
  return node.type === "reference" ? [node.fieldKey] : node.operands.flatMap(collectReferences);
}
