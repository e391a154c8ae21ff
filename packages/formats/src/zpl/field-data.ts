const ZPL_SYNTAX_PATTERN = /[_^~\\]/g;

/** The commands that end a field with `text` as its data. No character in `text` acts as a command. */
export function buildFieldData(text: string): string {
  const escapedText = text.replace(
    ZPL_SYNTAX_PATTERN,
    (character) => `_${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return `^FH^FD${escapedText}^FS`;
}
