import { type Finding, needsReason } from "@rockhead/domain/validation";
import { Notice } from "@rockhead/ui/notice";
import type { ReactElement } from "react";

import { useForm, useFormSlice } from "../state/form-context";
import { ReasonPicker } from "./reason-picker";

interface FindingListProps {
  /** Null selects the findings of the form as a whole. */
  readonly fieldKeys: readonly (string | null)[];
}

export function FindingList({ fieldKeys }: FindingListProps): ReactElement[] {
  const findings = useFormSlice(({ visibleFindings }) =>
    visibleFindings.filter(({ fieldKey }) => fieldKeys.includes(fieldKey)),
  );
  return findings.map((finding) => <FindingNotice key={finding.ruleId} finding={finding} />);
}

function FindingNotice({ finding }: { readonly finding: Finding }): ReactElement {
  const { ruleId, severity, message, isPreexisting, fix } = finding;
  const form = useForm();
  const storedReason = useFormSlice(
    ({ source }) =>
      source.storedRecord?.overriddenWarnings.find((override) => override.ruleId === ruleId)
        ?.reason,
  );
  return (
    <>
      <Notice
        tone={severity}
        message={
          isPreexisting && storedReason ? `${message} Reason given: ${storedReason}` : message
        }
        actions={fix && [{ label: fix.label, onPress: () => form.setValues(fix.values) }]}
      />
      {needsReason(finding) && <ReasonPicker finding={finding} />}
    </>
  );
}
