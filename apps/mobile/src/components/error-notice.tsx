import { Notice } from "@rockhead/ui/notice";
import type { ReactElement } from "react";

import { describeError } from "../presentation/error-messages";

export function ErrorNotice({ error }: { readonly error: unknown }): ReactElement | null {
  return error ? <Notice tone="critical" message={describeError(error)} /> : null;
}
