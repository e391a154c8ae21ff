import { PDFHexString, type PDFFont } from "@cantoo/pdf-lib";

interface Glyph {
  readonly hexCode: string;
  /** At a font size of 1. */
  readonly width: number;
}

/** Measures and encodes text from a cache per character, since pdf-lib shapes it on every call. */
export class EmbeddedFont {
  private readonly glyphs = new Map<string, Glyph>();

  constructor(readonly pdfFont: PDFFont) {}

  measureText(text: string, fontSize: number): number {
    let width = 0;
    for (const character of text) width += this.getGlyph(character).width;
    return width * fontSize;
  }

  encodeText(text: string): PDFHexString {
    let hexCodes = "";
    for (const character of text) hexCodes += this.getGlyph(character).hexCode;
    return PDFHexString.of(hexCodes);
  }

  private getGlyph(character: string): Glyph {
    let glyph = this.glyphs.get(character);
    if (!glyph) {
      const hexCode = this.pdfFont.encodeText(character).asString();
      glyph = { hexCode, width: this.pdfFont.widthOfTextAtSize(character, 1) };
      this.glyphs.set(character, glyph);
    }
    return glyph;
  }
}
