/** "Borehole · Cable percussion". Blank parts are left out. */
export function joinDetails(...parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
