/** Whether `text` is what a program or a person writes in place of a missing number. */
export function isNullMarker(text: string): boolean {
  return /^(null|nan|none|#?n\/?a|tb[acd]|[-–—]+)$/i.test(text);
}
