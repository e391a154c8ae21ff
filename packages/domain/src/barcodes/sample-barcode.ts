/** Any part may contain hyphens, so the result is looked up whole and never split. */
export function buildBarcode(projectCode: string, locId: string, sampleRef: string): string {
  return [projectCode, locId, sampleRef].map((part) => part.trim()).join("-");
}
