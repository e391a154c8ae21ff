/** The server's limit for the name of a person, pack, project or client. */
export const MAX_NAME_LENGTH = 200;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

export function isEmailAddress(text: string): boolean {
  return EMAIL_PATTERN.test(text.trim());
}

/** Compares as a reader would, ignoring case and outer spaces. */
export function isSameText(left: string, right: string): boolean {
  return left.trim().toLowerCase() === right.trim().toLowerCase();
}

export function matchesSearch(text: string, searchText: string): boolean {
  return text.toLowerCase().includes(searchText.trim().toLowerCase());
}
