import { screen } from "@testing-library/react-native";
import type { Component } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { pressButton, pressControl } from "../support/app";
import {
  expectServerRecords,
  fillFields,
  openNewRecord,
  saveRecord,
  startAtLocation,
} from "../support/app/record-actions";

const FIRST_STRATUM = { values: { top: 0, base: 1.2 } };

test("check 4: an overlapping stratum is blocked with a red message until it is fixed", async () => {
  const context = await startAtLocation({ records: [FIRST_STRATUM] });
  await openNewRecord("Strata", "stratum");

  await fillFields({ Top: "1.0", Base: "2.0" });
  await pressButton("Save");

  await screen.findByRole("alert", { name: "Problem: Overlaps the stratum at 0.00 – 1.20 m." });
  expect(context.device.haptics.signalSuccess).not.toHaveBeenCalled();

  await pressButton("Start at 1.20 m");
  await saveRecord();
  await expectServerRecords(context, [FIRST_STRATUM, { top: 1.2, base: 2 }]);
});

test("check 5: a depth far past the plan warns in amber and saves with a reason", async () => {
  const context = await startAtLocation({ location: { plannedDepth: 10 } });
  const message = "16.00 m is more than 50% past the planned depth of 10.00 m.";
  const reason = "Engineer’s instruction";
  await openNewRecord("Strata", "stratum");

  await fillFields({ Base: "16" });
  await screen.findByRole("alert", { name: `Warning: ${message}` });
  await pressControl("radio", reason);
  await saveRecord();

  await expectServerRecords(context, [
    { base: 16, overriddenWarnings: [{ ruleId: "planned-depth", message, reason }] },
  ]);
});

test("check 6: a core run calculates its recovery", async () => {
  await startAtLocation({ location: { activityCode: "RC" } });
  await openNewRecord("Core runs", "core run");

  await fillFields({ Top: "2.0", Base: "3.5", Recovered: "1.2" });
  expect(screen.getByLabelText("Recovery · calculated")).toHaveDisplayValue("80.0");
  await saveRecord();

  expect(await screen.findByText(/Recovery 80\.0%/)).toBeOnTheScreen();
});

test("check 7: a new sample carries the previous type forward", async () => {
  await startAtLocation({
    records: [{ tableKey: "samples", values: { top: 1, ref: "S1", type: "U100" } }],
  });

  await openNewRecord("Samples", "sample");

  expect(screen.getByRole("radio", { name: "U100" })).toBeChecked();
});

test("a shared boundary moves both strata in one save", async () => {
  const context = await startAtLocation({
    records: [FIRST_STRATUM, { values: { top: 1.2, base: 3 } }],
  });
  await pressButton("0.00 – 1.20 m");

  await fillFields({ Base: "1,5" });
  await pressControl("checkbox", "Move the top of the stratum below to 1.50 m");
  await saveRecord();

  await expectServerRecords(context, [
    { top: 0, base: 1.5 },
    { top: 1.5, base: 3 },
  ]);
});

test("Undo brings a deleted record back", async () => {
  await startAtLocation({ records: [FIRST_STRATUM] });
  await pressButton("0.00 – 1.20 m");

  await pressButton("Delete stratum");
  await screen.findByRole("button", { name: "Add stratum from 0.00 m" });
  await pressButton("Undo");

  expect(await screen.findByText("0.00 – 1.20 m")).toBeOnTheScreen();
});

test("the camera button saves a new core run first", async () => {
  const context = await startAtLocation({ location: { activityCode: "RC" } });
  await openNewRecord("Core runs", "core run");
  await fillFields({ Base: "1.5" });

  await pressButton("Take photo");

  await expectServerRecords(context, [{ tableKey: "coreRuns", base: 1.5 }]);
});

test("a keystroke renders only its input and the formula that depends on it", async () => {
  await startAtLocation({ location: { activityCode: "RC" } });
  await openNewRecord("Core runs", "core run");
  await fillFields({ Base: "1.5" });
  const renderSpy = jest.spyOn(TextInput.prototype, "render");

  await fillFields({ Recovered: "1" });

  const renderedInputs = renderSpy.mock.contexts as Component<TextInputProps>[];
  const renderedLabels = renderedInputs.map(({ props }) => props["aria-label"]);
  renderSpy.mockRestore();
  expect(renderedLabels).toEqual(["Recovered", "Recovery · calculated"]);
});

test("a completed location warns, and still takes a record", async () => {
  const context = await startAtLocation({ location: { status: "complete" } });
  await openNewRecord("Strata", "stratum");

  await screen.findByText("BH1 is marked complete. Saving changes its finished log.");
  await fillFields({ Base: "1.2" });
  await saveRecord();

  await expectServerRecords(context, [FIRST_STRATUM]);
});

test("a completed location also warns before a split", async () => {
  await startAtLocation({ location: { status: "complete" }, records: [FIRST_STRATUM] });

  await pressButton("Split stratum");

  expect(await screen.findByText(/^BH1 is marked complete/)).toBeOnTheScreen();
});
