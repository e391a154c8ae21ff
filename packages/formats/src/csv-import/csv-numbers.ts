export type DecimalMark = "." | ",";

const PATTERN_BY_MARK: Readonly<Record<DecimalMark, RegExp>> = {
  ".": /^[+-]?(\d+|[1-9]\d{0,2}([,\s'’]\d{3})+|(?=\.\d))(\.\d*)?(e[+-]?\d+)?$/i,
  ",": /^[+-]?(\d+|[1-9]\d{0,2}([.\s'’]\d{3})+|(?=,\d))(,\d*)?(e[+-]?\d+)?$/i,
};
const GROUP_SEPARATORS_BY_MARK = { ".": /[,\s'’]/g, ",": /[.\s'’]/g };

/** Reads a number that may have thousands separators. Returns null if `text` is not one. */
export function parseGroupedNumber(text: string, decimalMark: DecimalMark): number | null {
  const signedText = text.replace(/^[−–]/, "-");
  if (!PATTERN_BY_MARK[decimalMark].test(signedText)) return null;
  return Number(signedText.replace(GROUP_SEPARATORS_BY_MARK[decimalMark], "").replace(",", "."));
}

/**
 * The decimal mark shown by those of `numberTexts` that can be read in only one way, or null if
 * they disagree. If there are none, only a comma as `delimiter` settles it.
 */
export function inferDecimalMark(
  numberTexts: readonly string[],
  delimiter: string,
): DecimalMark | null {
  const isOnlyValidWith = (text: string, mark: DecimalMark, otherMark: DecimalMark): boolean =>
    parseGroupedNumber(text, otherMark) === null && parseGroupedNumber(text, mark) !== null;
  const hasPoint = numberTexts.some((text) => isOnlyValidWith(text, ".", ","));
  const hasComma = numberTexts.some((text) => isOnlyValidWith(text, ",", "."));
  if (hasComma) return hasPoint ? null : ",";
  return hasPoint || delimiter === "," ? "." : null;
}
