import type { ActivityProfile, PackDefinition, TableDef } from "@rockhead/api-client";

/** The editor in which a problem is corrected. */
export type PackAddress =
  | { readonly kind: "pack" }
  | { readonly kind: "profile"; readonly profileCode: string }
  | { readonly kind: "table"; readonly profileCode: string; readonly tableKey: string }
  | {
      readonly kind: "field";
      readonly profileCode: string;
      readonly tableKey: string;
      readonly fieldKey: string;
    }
  | { readonly kind: "rule"; readonly ruleId: string };

export interface PackProblem {
  readonly address: PackAddress;
  /** The address in labels: "Rotary coring › Core runs › Recovery". */
  readonly subject: string;
  readonly message: string;
}

/** A message for each failed check, and null or false for each passed one. */
export type CheckResults = readonly (string | null | false)[];

export interface TableScope {
  readonly pack: PackDefinition;
  readonly publishedVersions: readonly PackDefinition[];
  readonly profile: ActivityProfile;
  readonly table: TableDef;
}

export function toProblems(
  address: PackAddress,
  subjectLabels: readonly string[],
  results: CheckResults,
): PackProblem[] {
  const subject = subjectLabels.filter((label) => label.trim()).join(" › ");
  return results.flatMap((message) => (message ? [{ address, subject, message }] : []));
}

/** `results` without the checks that passed. */
export function collectErrors<Property extends string>(
  results: Readonly<Record<Property, CheckResults[number]>>,
): Partial<Record<Property, string>> {
  const failures = Object.entries(results).filter(([, message]) => message);
  return Object.fromEntries(failures) as Partial<Record<Property, string>>;
}

export function prefixMessage(prefix: string, message: string | null): string | null {
  return message && `${prefix}: ${message}`;
}

/** Whether an item before `index` has the same `property`. */
export function isRepeated<Item>(
  items: readonly Item[],
  index: number,
  property: keyof Item,
): boolean {
  return items.findIndex((item) => item[property] === items[index]?.[property]) < index;
}
