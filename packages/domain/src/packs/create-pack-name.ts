/** `baseName`, with the lowest numeric suffix that no name in `usedNames` has in any letter case. */
export function createPackName(baseName: string, usedNames: readonly string[]): string {
  const lowercaseNames = new Set(usedNames.map((name) => name.toLowerCase()));
  let name = baseName;
  for (let suffix = 2; lowercaseNames.has(name.toLowerCase()); suffix += 1) {
    name = `${baseName} ${suffix}`;
  }
  return name;
}
