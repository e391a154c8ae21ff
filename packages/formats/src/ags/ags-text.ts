import anyAscii from "any-ascii";

const NON_PRINTABLE_ASCII = /[^ -~]/;
const CONTROL_CHARACTER_RUNS = /[^ -~]+/g;
/** Without a space, "1½" would become "11/2". */
const MIXED_FRACTIONS = /(\d)([¼-¾⅐-⅞])/g;

/** AGS4 rules 1 and 6: a cell is ASCII and holds no line break. */
export function toAgsText(text: string): string {
  if (!NON_PRINTABLE_ASCII.test(text)) return text;
  return anyAscii(text.replace(MIXED_FRACTIONS, "$1 $2")).replace(CONTROL_CHARACTER_RUNS, " ");
}
