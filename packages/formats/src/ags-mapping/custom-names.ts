const NAME_LENGTH = 4;

/** No standard group starts with X: "shifts" gives XSHI. Adds the result to `takenNames`. */
export function allocateGroupName(tableKey: string, takenNames: Set<string>): string {
  const mnemonic = `X${abbreviateKey(tableKey)}`.slice(0, NAME_LENGTH).padEnd(NAME_LENGTH, "X");
  return allocateName("", mnemonic, takenNames);
}

/** "solidCore" gives CORE_SCOR. Adds the result to `takenHeadings`. */
export function allocateHeading(
  groupName: string,
  fieldKey: string,
  takenHeadings: Set<string>,
): string {
  return allocateName(`${groupName}_`, abbreviateKey(fieldKey), takenHeadings);
}

/** The start of the last word, after the initial of the first word if there are several. */
function abbreviateKey(key: string): string {
  const [firstWord = "X", ...otherWords] = key.match(/[A-Z]+[a-z\d]*|[a-z\d]+/g) ?? [];
  const lastWord = otherWords.pop();
  const text = lastWord === undefined ? firstWord : firstWord.charAt(0) + lastWord;
  return text.slice(0, NAME_LENGTH).toUpperCase();
}

function allocateName(prefix: string, mnemonic: string, takenNames: Set<string>): string {
  let name = prefix + mnemonic;
  for (let suffix = 2; takenNames.has(name); suffix += 1) {
    name = prefix + mnemonic.slice(0, NAME_LENGTH - String(suffix).length) + suffix;
  }
  takenNames.add(name);
  return name;
}
