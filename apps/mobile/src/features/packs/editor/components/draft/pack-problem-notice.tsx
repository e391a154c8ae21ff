import type { Action } from "@rockhead/ui/button";
import { Notice } from "@rockhead/ui/notice";
import type { ReactElement } from "react";

interface ProblemNoticeProps {
  readonly message: string | undefined;
  readonly actions?: readonly Action[];
}

/** The error of a control that has no error line of its own. */
export function PackProblemNotice({ message, actions }: ProblemNoticeProps): ReactElement | null {
  return message ? <Notice tone="critical" message={message} actions={actions} /> : null;
}
