import type { LogRecord } from "@rockhead/api-client";
import { HANDOVER_SIGNATURE } from "@rockhead/dev/fixtures/dispatches";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { getChangeWarning } from "..";

const NEXT_DAY = "2026-03-03T09:00:00.000Z";

function buildContent(overrides: Partial<LogRecord>) {
  return { checksum: "a1", records: [buildRecord(buildLocation("project"), overrides)] };
}

test("an unsigned document has no warning", () => {
  expect(getChangeWarning(null, buildContent({ updatedAt: NEXT_DAY }))).toBeNull();
});

test("a matching checksum outweighs a later save", () => {
  const signature = { ...HANDOVER_SIGNATURE, contentChecksum: "a1" };

  expect(getChangeWarning(signature, buildContent({ updatedAt: NEXT_DAY }))).toBeNull();
});

test("a different checksum gives a warning that names the signer", () => {
  const signature = { ...HANDOVER_SIGNATURE, contentChecksum: "b2" };

  expect(getChangeWarning(signature, buildContent({}))).toMatch(
    /^Changed after Tom Hartley signed/,
  );
});

describe("a signature without a checksum", () => {
  test.each<[string, Partial<LogRecord>]>([
    ["a later edit", {}],
    ["a later sample whose label was printed", { createdAt: NEXT_DAY, labelPrintedAt: NEXT_DAY }],
  ])("warns of %s", (_, overrides) => {
    const content = buildContent({ updatedAt: NEXT_DAY, ...overrides });

    expect(getChangeWarning(HANDOVER_SIGNATURE, content)).toMatch(/^May have changed/);
  });

  test.each<[string, Partial<LogRecord>]>([
    ["an earlier edit", { updatedAt: "2026-03-02T15:59:00.000Z" }],
    ["a later print", { labelPrintedAt: NEXT_DAY }],
    ["a later dispatch", { values: { dispatchedAt: NEXT_DAY } }],
    [
      "a later signature",
      { values: { supervisorSignature: { ...HANDOVER_SIGNATURE, signedAt: NEXT_DAY } } },
    ],
  ])("does not warn of %s", (_, overrides) => {
    const content = buildContent({ updatedAt: NEXT_DAY, ...overrides });

    expect(getChangeWarning(HANDOVER_SIGNATURE, content)).toBeNull();
  });
});
