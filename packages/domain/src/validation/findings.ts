import type { OverriddenWarning, Severity } from "@rockhead/api-client";

import { getTextValue, type RecordValues } from "../tables";

export interface Finding {
  /** Unique among one record's findings. */
  readonly ruleId: string;
  readonly severity: Severity;
  /** The visible field that the message belongs under, or null for the form as a whole. */
  readonly fieldKey: string | null;
  readonly message: string;
  /** The stored record has this violation and the edit does not worsen it, so it never blocks. */
  readonly isPreexisting: boolean;
  readonly fix?: Fix;
}

export interface Fix {
  readonly label: string;
  /** Exact values, in the pack's units, to merge into the form's values. */
  readonly values: RecordValues;
}

export type ReasonsByRuleId = Readonly<Record<string, string>>;

export function needsReason(finding: Finding): boolean {
  return finding.severity === "warning" && !finding.isPreexisting;
}

/** New critical findings, and new warnings without a reason. A save needs this to be empty. */
export function getBlockingFindings(
  findings: readonly Finding[],
  reasons: ReasonsByRuleId = {},
): Finding[] {
  return findings.filter((finding) =>
    needsReason(finding) ? !getReason(reasons, finding) : !finding.isPreexisting,
  );
}

/** The overrides to save: new reasons, and each stored one whose offending value is unchanged. */
export function buildOverriddenWarnings(
  findings: readonly Finding[],
  reasons: ReasonsByRuleId,
  storedOverrides: readonly OverriddenWarning[] = [],
): OverriddenWarning[] {
  return findings.flatMap((finding) => {
    const { ruleId, message } = finding;
    if (!needsReason(finding))
      return storedOverrides.filter((override) => override.ruleId === ruleId);
    const reason = getReason(reasons, finding);
    return reason ? [{ ruleId, message, reason }] : [];
  });
}

export function formatOverriddenWarning({ message, reason }: OverriddenWarning): string {
  const sentence = /[.!?]$/.test(message.trimEnd()) ? message : `${message}.`;
  return `${sentence} Reason: ${reason}`;
}

function getReason(reasons: ReasonsByRuleId, finding: Finding): string | undefined {
  return getTextValue(reasons, finding.ruleId)?.trim();
}
