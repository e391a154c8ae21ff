import { buildDispatch, HANDOVER_SIGNATURE } from "@rockhead/dev/fixtures/dispatches";
import { buildField, buildTable, getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { applyDispatch, createDispatchRef } from "..";
import { updateRecord } from "../../records";
import { selectTableValues } from "../../tables";

const project = buildProject();
const location = buildLocation(project.id);
const now = new Date(2026, 2, 2, 16);
const samples = ["S1", "S2"].map((ref) =>
  buildRecord(location, { tableKey: "samples", values: { ref } }),
);

test("two form numbers of one day differ in their random suffix", () => {
  expect([
    createDispatchRef(now, "00000000-0000-4000-8000-1307141d041a"),
    createDispatchRef(now, "00000000-0000-4000-8000-ff20214263a4"),
  ]).toEqual(["D260302-K7MX4T", "D260302-Z01234"]);
});

test("only one sample stores the signature", () => {
  const signatures = applyDispatch(samples, buildDispatch()).map(
    ({ values }) => values.handoverSignature,
  );
  expect(signatures).toEqual([expect.objectContaining(HANDOVER_SIGNATURE), undefined]);
});

test("the checksum that signatures have stored does not change", () => {
  const [signedSample] = applyDispatch(samples, buildDispatch());

  expect(signedSample?.values.handoverSignature).toMatchObject({ contentChecksum: "3cdbe715" });
});

test("a sample that is sent again keeps the signature of its earlier form", () => {
  const sentSamples = applyDispatch(samples, buildDispatch({ dispatchRef: "D1" }));
  const resentSamples = applyDispatch(sentSamples, buildDispatch({ dispatchRef: "D2" }));
  expect(resentSamples.map(({ values }) => values.handoverRef)).toEqual(["D1", "D2"]);
});

test("a sample's own tests replace those of the dispatch", () => {
  const dispatch = buildDispatch({
    requestedTests: "CBR",
    testsBySampleId: { [samples[1]!.id]: "TPH" },
  });
  expect(applyDispatch(samples, dispatch).map(({ values }) => values.requestedTests)).toEqual([
    "CBR",
    "TPH",
  ]);
});

test.each([
  ["the standard table", getStandardTable("samples")],
  [
    "a table without dispatch fields",
    buildTable([buildField("ref", { type: "text" })], { key: "samples" }),
  ],
])("editing a sample of %s keeps its dispatch and signature", (_, table) => {
  const sample = applyDispatch(samples, buildDispatch())[0]!;
  const values = { ...selectTableValues(table, sample.values), ref: "S9" };

  const editedSample = updateRecord(sample, {
    project,
    location,
    table,
    values,
    userId: "user",
    now,
  });

  expect(editedSample.values).toEqual({ ...sample.values, ref: "S9" });
});
