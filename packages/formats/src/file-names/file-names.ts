const MAX_NAME_LENGTH = 80;
const UNSAFE_CHARACTERS = /[^\p{L}\p{N} ()+._-]+/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** One path segment, without an extension, that is valid on Windows, macOS, iOS and Android. */
export function toSafeFileName(text: string): string {
  const name = Array.from(text.replace(/['’]/g, "").replace(UNSAFE_CHARACTERS, "-"))
    .slice(0, MAX_NAME_LENGTH)
    .join("")
    .replace(/^[ .-]+|[ .]+$/g, "")
    .replace(WINDOWS_DEVICE_NAME, "$1_");
  return name || "Unnamed";
}

/** Returns a function that numbers each repeat of a name, ignoring case: "BH1", "BH1 (2)". */
export function createUniqueNameAllocator(): (name: string) => string {
  const useCounts = new Map<string, number>();
  return function allocateName(name: string): string {
    const useCount = (useCounts.get(name.toLowerCase()) ?? 0) + 1;
    useCounts.set(name.toLowerCase(), useCount);
    return useCount === 1 ? name : allocateName(`${name} (${useCount})`);
  };
}
