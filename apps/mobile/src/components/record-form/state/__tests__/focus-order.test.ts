import { getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";
import { findField } from "@rockhead/domain/tables";

import { findInitialInputId } from "../focus-order";
import { createForm } from "./form-fixtures";

const SPT_TYPE_FIELD = findField(getStandardTable("spt"), "type")!;

test.each([
  ["strata", { top: 1.2 }, "base"],
  ["waterReadings", { top: 3, elapsedMinutes: 5 }, "waterDepth"],
  ["samples", { top: 1, base: 1.45, type: "D", ref: "S1" }, null],
])("a new %s form with %j focuses %s", (tableKey, values, expectedInputId) => {
  const { evaluation } = createForm(tableKey, values).state.getState();

  expect(findInitialInputId(evaluation, true)).toBe(expectedInputId);
});

test("a complete stored record opens without a focus", () => {
  const { evaluation } = createForm("strata", { top: 0, base: 1 }).state.getState();

  expect(findInitialInputId(evaluation, false)).toBeNull();
});

test.each([
  ["coreRuns", "recovered", 1, "solidCore"],
  ["coreRuns", "base", -1, "top"],
  ["spt", "spt/3/penetration", 1, "spt/4"],
  ["strata", "remarks", 1, null],
] as const)(
  "in %s, moving from %s by %i reaches %s",
  (tableKey, inputId, offset, expectedInputId) => {
    const form = createForm(tableKey);
    form.setActiveInput(inputId);

    form.moveFocus(offset);

    expect(form.state.getState().activeInputId).toBe(expectedInputId);
  },
);

test("moving on stops at a required choice that is blank", () => {
  const form = createForm("samples");
  form.setActiveInput("base");

  form.moveFocus(1);

  expect(form.state.getState()).toMatchObject({
    activeInputId: null,
    scrollRequest: { fieldKey: "type" },
  });
});

test.each([
  [{ top: 5 }, "spt/0"],
  [{}, "top"],
])("with %j, a choice moves the focus to %s", (values, expectedInputId) => {
  const form = createForm("spt", values);

  form.chooseValue(SPT_TYPE_FIELD, "C");

  expect(form.state.getState().activeInputId).toBe(expectedInputId);
});

test("a blocked save scrolls to the first cause in form order", () => {
  const form = createForm("samples", { top: 2, base: 1 });

  form.validateForSave();

  expect(form.state.getState().scrollRequest).toEqual({ fieldKey: "base" });
});
