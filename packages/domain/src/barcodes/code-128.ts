import JsBarcode from "jsbarcode";

/** The blank margin that a scanner needs on each side. A module is the narrowest bar's width. */
export const QUIET_ZONE_MODULES = 10;

const PRINTABLE_ASCII_PATTERN = /^[ -~]+$/;

/** Measured in modules. */
interface Bar {
  readonly x: number;
  readonly width: number;
}

export interface BarcodeSymbol {
  readonly bars: readonly Bar[];
  /** The whole width, including both quiet zones. */
  readonly moduleCount: number;
}

/** Control characters are refused too: Code 128 has them, but nobody can read or type them. */
export function isEncodableInCode128(text: string): boolean {
  return PRINTABLE_ASCII_PATTERN.test(text);
}

/** The bars to draw for `text`, or null if it is not encodable. */
export function encodeCode128(text: string): BarcodeSymbol | null {
  if (!isEncodableInCode128(text)) return null;
  const output: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(output, text, { format: "CODE128" });
  const modules = output.encodings.map((encoding) => encoding.data).join("");
  return {
    bars: Array.from(modules.matchAll(/1+/g), (match) => ({
      x: QUIET_ZONE_MODULES + match.index,
      width: match[0].length,
    })),
    moduleCount: modules.length + 2 * QUIET_ZONE_MODULES,
  };
}
