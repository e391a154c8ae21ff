import type { ErrorCode } from "@rockhead/api-client";
import type { RejectedChange } from "@rockhead/client-core/storage";

import {
  type FieldDifference,
  flattenRow,
  listFieldDifferences,
} from "../../presentation/field-differences";
import type { FormatContext } from "../../presentation/field-formatters";

const REPLACEMENT_CHARACTER = "\ufffd";
/** NUL and lone surrogates. With the `u` flag, the range matches no half of a valid pair. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

const REASONS: Partial<Record<ErrorCode, string>> = {
  limit_exceeded: "It’s too large for the server. Shorten its text and save it again.",
  project_forbidden: "It’s linked to something in another project, so the server can’t take it.",
};

interface RejectionSummary {
  readonly reason: string;
  readonly changeTitle: string;
  readonly differences: readonly FieldDifference[];
  readonly discardMessage: string;
}

export function summarizeRejection(
  change: RejectedChange,
  context: FormatContext,
): RejectionSummary {
  const { before, after, error } = change;
  const differences = listFieldDifferences(
    before ? flattenRow(before) : {},
    flattenRow(after),
    context,
  );
  const invalidField = differences.find(
    ({ afterText }) => markUnstorableCharacters(afterText) !== afterText,
  );
  return {
    reason: invalidField
      ? `${invalidField.label} has a character that the server can’t store, marked below. Retype it and save again.`
      : (REASONS[error.code] ?? "The server couldn’t read it. Check its values and save it again."),
    differences: differences.map((difference) => ({
      ...difference,
      afterText: markUnstorableCharacters(difference.afterText),
    })),
    ...describeChangeKind(change),
  };
}

function describeChangeKind({
  rowType,
  before,
  after,
}: RejectedChange): Pick<RejectionSummary, "changeTitle" | "discardMessage"> {
  const editVerb = before ? "changed" : "added";
  return {
    changeTitle: `You ${after.deleted ? "deleted" : editVerb} this ${rowType}`,
    discardMessage: before
      ? `The ${rowType} goes back to the server’s version, and your change is lost for good.`
      : `This ${rowType} never reached the server, so it is lost for good.`,
  };
}

function markUnstorableCharacters(text: string | null): string | null {
  return text && text.replace(UNSTORABLE_CHARACTERS, REPLACEMENT_CHARACTER);
}
