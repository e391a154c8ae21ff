import jsep from "jsep";

import { FUNCTIONS } from "./operations";

const MAX_LENGTH = 1000;
const MAX_DEPTH = 32;
const TEXT_LITERAL_PATTERN = /"[^"]*"|'[^']*'/g;
const KEYWORDS = ["and", "or", "not", "true", "false", "null", "this"];

// The precedences are those that jsep gives to ||, && and ==.
jsep.addBinaryOp("or", 1);
jsep.addBinaryOp("and", 2);
jsep.addBinaryOp("=", 6);
jsep.addUnaryOp("not");

/** Its message is shown to the pack's author. */
export class ExpressionError extends Error {}

/** Whether an expression can refer to a field with this `key`. */
export function isReferenceableKey(key: string): boolean {
  return /^[A-Za-z]\w*$/.test(key) && !KEYWORDS.includes(key) && !FUNCTIONS.has(key);
}

/** Throws ExpressionError if `source` is empty, past a limit or not valid syntax. */
export function parseSyntax(source: string): jsep.Expression {
  if (source.length > MAX_LENGTH) {
    throw new ExpressionError("This is too long. The limit is 1,000 characters.");
  }
  if (source.trim() === "") throw new ExpressionError("Enter a formula.");
  // Touch keyboards insert curly quotes.
  const normalizedSource = source.replace(/[“”]/g, '"');
  assertBalanced(normalizedSource);
  try {
    // jsep reads a word operator at the very end of its input as an identifier.
    return jsep(`${normalizedSource} `);
  } catch (error) {
    throw new ExpressionError(describeSyntaxError(error, source));
  }
}

export function assertDepthWithinLimit(depth: number): void {
  if (depth > MAX_DEPTH) {
    throw new ExpressionError(
      `This has too many steps inside one another. The limit is ${MAX_DEPTH} levels.`,
    );
  }
}

function assertBalanced(source: string): void {
  const unquotedSource = source.replace(TEXT_LITERAL_PATTERN, "");
  if (/["']/.test(unquotedSource)) throw new ExpressionError("A closing quote is missing.");
  let depth = 0;
  for (const character of unquotedSource) {
    if (character === "(") depth += 1;
    if (character === ")") depth -= 1;
    if (depth < 0) throw new ExpressionError("An opening bracket is missing.");
    assertDepthWithinLimit(depth);
  }
  if (depth > 0) throw new ExpressionError("A closing bracket is missing.");
}

function describeSyntaxError(error: unknown, source: string): string {
  const index = error instanceof Error && "index" in error ? Number(error.index) : 0;
  const unreadText = source.slice(index, index + 12).trim();
  return unreadText === ""
    ? "Something is missing at the end."
    : `Something is missing or mistyped at “${unreadText}”.`;
}
