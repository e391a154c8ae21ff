import type { LogRecord, SignatureValue } from "@rockhead/api-client";

import { FIELD_KEYS, getSignatureValue, getTextValue, mergeValues } from "../tables";
import { HANDOVER_KEYS } from "./dispatch-fields";
import { calculateHandoverChecksum } from "./handover";

const { samples: sampleKeys } = FIELD_KEYS;

/** The values that every sample of one dispatch shares. */
export interface DispatchHeader {
  readonly dispatchRef: string;
  /** ISO 8601. */
  readonly dispatchedAt: string;
  readonly laboratory: string;
  readonly carrier: string;
}

export interface NewDispatch extends DispatchHeader {
  readonly signature: SignatureValue | undefined;
  /** For each sample without an entry in `testsBySampleId`. */
  readonly requestedTests: string;
  readonly testsBySampleId: Readonly<Record<string, string>>;
}

export interface LocatedSample {
  readonly locId: string;
  readonly record: LogRecord;
}

export function getDispatchRef({ values }: Pick<LogRecord, "values">): string | undefined {
  return getTextValue(values, sampleKeys.dispatchRef);
}

/**
 * Returns `samples` with the values of `dispatch`. The signature is up to 12 KB, so one sample stores
 * it, beside its form number: it then outlives that sample's removal from the dispatch.
 */
export function applyDispatch(samples: readonly LogRecord[], dispatch: NewDispatch): LogRecord[] {
  const sentSamples = samples.map((sample) => ({
    ...sample,
    values: mergeValues(sample.values, {
      [sampleKeys.dispatchRef]: dispatch.dispatchRef,
      [sampleKeys.dispatchedAt]: dispatch.dispatchedAt,
      [sampleKeys.laboratory]: dispatch.laboratory.trim(),
      [sampleKeys.carrier]: dispatch.carrier.trim(),
      [sampleKeys.requestedTests]: getRequestedTests(dispatch, sample.id),
    }),
  }));
  const signedSample =
    sentSamples.find(({ values }) => !getSignatureValue(values, HANDOVER_KEYS.signature)) ??
    sentSamples[0];
  const contentChecksum = calculateHandoverChecksum(sentSamples);
  const handoverValues = {
    [HANDOVER_KEYS.signature]: dispatch.signature && { ...dispatch.signature, contentChecksum },
    [HANDOVER_KEYS.ref]: dispatch.dispatchRef,
  };
  return sentSamples.map((sample) =>
    sample === signedSample
      ? { ...sample, values: mergeValues(sample.values, handoverValues) }
      : sample,
  );
}

export function getRequestedTests(
  { requestedTests, testsBySampleId }: Pick<NewDispatch, "requestedTests" | "testsBySampleId">,
  sampleId: string,
): string {
  return testsBySampleId[sampleId] ?? requestedTests;
}
