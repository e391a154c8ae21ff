/** Each count starts on the table's tab, and includes opening the form, moving focus and saving. */
import { createSptValue } from "@rockhead/domain/spt";
import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "../support/app";
import { expectServerRecords, startAtLocation } from "../support/app/record-actions";
import { createTapCounter } from "../support/app/tap-counter";

test("the next sample, of another type and with its label queued, takes 3 taps beyond its depth", async () => {
  const previousSample = { tableKey: "samples", values: { top: 1, ref: "S1", type: "B" } };
  const context = await startAtLocation({ records: [previousSample] });
  await pressControl("tab", "Samples");
  const user = createTapCounter();

  await user.pressControl("button", "Add sample");
  await screen.findByText("New sample");
  await user.typeDigits("2.2");
  await user.pressControl("radio", "U100");
  await user.pressControl("button", "Save");

  expect(user.getTapCount()).toBe(3);
  await expectServerRecords(context, [
    previousSample,
    { barcode: "P01-BH1-S2", values: expect.objectContaining({ top: 2.2, type: "U100" }) },
  ]);
  await pressButton("Back");
  expect(await screen.findByLabelText("Print queue, 1 waiting")).toBeOnTheScreen();
});

test("a full SPT takes 8 taps beyond its digits, and one more opens its sample", async () => {
  const context = await startAtLocation();
  const blowCounts = [4, 6, 8, 9, 9, 10];
  await pressControl("tab", "SPT");
  const user = createTapCounter();

  await user.pressControl("button", "Add SPT");
  await screen.findByText("New SPT");
  await user.typeDigits("5.5");
  for (const blowCount of blowCounts) {
    await user.pressControl("button", "Next field");
    await user.typeDigits(String(blowCount));
  }
  expect(screen.getByText("N = 36")).toBeOnTheScreen();
  await user.pressControl("button", "Save & next");

  expect(user.getTapCount()).toBe(8);
  await expectServerRecords(context, [
    { values: { top: 5.5, type: "S", spt: createSptValue(blowCounts) } },
  ]);
  await pressButton("Add its sample");
  expect(await screen.findByLabelText("Base")).toHaveDisplayValue("5.95");
});

test("the next stratum with a five-term description takes 7 taps beyond its base", async () => {
  const context = await startAtLocation({ records: [{ values: { top: 0, base: 1.2 } }] });
  const user = createTapCounter();

  await user.pressControl("button", "Add stratum from 1.20 m");
  await screen.findByText("New stratum");
  await user.typeDigits("3.4");
  for (const term of ["CLAY", "Firm", "Dark", "Brown", "Slightly sandy"]) {
    await user.pressControl("checkbox", term);
  }
  await user.pressControl("button", "Save");

  expect(user.getTapCount()).toBe(7);
  const description = "Firm dark brown slightly sandy CLAY.";
  await expectServerRecords(context, [
    { top: 0 },
    { values: { top: 1.2, base: 3.4, description, legendCode: "203" } },
  ]);
});
