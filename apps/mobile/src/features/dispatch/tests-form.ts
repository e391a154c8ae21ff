const SEPARATOR = ", ";

export const COMMON_TESTS_BY_CATEGORY: Readonly<Record<string, readonly string[]>> = {
  Geotechnical: [
    "Water content",
    "Atterberg limits",
    "Particle size",
    "Triaxial",
    "Oedometer",
    "Compaction",
    "CBR",
    "Point load",
    "UCS",
  ],
  Chemical: ["pH and sulphate", "Metals", "TPH", "PAH", "VOC", "Asbestos", "WAC"],
};

export interface TestsDraft {
  readonly commonTests: readonly string[];
  readonly otherText: string;
}

export function parseTests(requestedTests: string): TestsDraft {
  const knownTests = Object.values(COMMON_TESTS_BY_CATEGORY).flat();
  const tests = requestedTests.split(SEPARATOR);
  return {
    commonTests: tests.filter((test) => knownTests.includes(test)),
    otherText: tests.filter((test) => !knownTests.includes(test)).join(SEPARATOR),
  };
}

export function formatTests({ commonTests, otherText }: TestsDraft): string {
  return [...commonTests, otherText.trim()].filter(Boolean).join(SEPARATOR);
}
