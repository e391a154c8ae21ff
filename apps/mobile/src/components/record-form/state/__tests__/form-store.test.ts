import { buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { FINDING_DELAY_MS, type FormStore } from "../form-store";
import { createForm, LOCATION } from "./form-fixtures";

jest.useFakeTimers();

function buildStratum(top: number, base: number) {
  return buildRecord(LOCATION, { values: { top, base } });
}

function listMessages(form: FormStore) {
  return form.state.getState().visibleFindings.map(({ message }) => message);
}

function getValues(form: FormStore) {
  return form.state.getState().evaluation.values;
}

describe("messages", () => {
  test("a finding waits for a pause in typing", () => {
    const form = createForm("strata", { top: 0 });

    form.setText("base", "abc");
    expect(listMessages(form)).toEqual([]);

    jest.advanceTimersByTime(FINDING_DELAY_MS);
    expect(listMessages(form)).toEqual(["Enter a number."]);
  });

  test("a base above the top is reported only after leaving the field", () => {
    const form = createForm("strata", { top: 6.5 });
    form.setActiveInput("base");

    form.setText("base", "1");
    jest.advanceTimersByTime(FINDING_DELAY_MS);
    expect(listMessages(form)).toEqual([]);

    form.moveFocus(1);
    expect(listMessages(form)).toEqual(["The base can’t be above the top at 6.50 m."]);
  });

  test("a missing value is reported only by a save", () => {
    const form = createForm("strata", { top: 0 });
    expect(listMessages(form)).toEqual([]);

    expect(form.validateForSave()).toBe(false);
    expect(listMessages(form)).toEqual(["Base is required."]);
  });

  test("the first digit clears the report of a missing value", () => {
    const form = createForm("strata", { top: 0 });
    form.validateForSave();
    form.setText("base", "1");
    expect(listMessages(form)).toEqual([]);
  });

  test("bad text in a field that has become hidden does not block a save", () => {
    const form = createForm("samples", { top: 1, ref: "S1", type: "U100" });
    form.setText("blowCount", "abc");

    form.setValues({ type: "B" });

    expect(form.validateForSave()).toBe(true);
  });
});

describe("reasons", () => {
  function createOverriddenForm() {
    const form = createForm("strata", { top: 0, base: 16 });
    form.setReason("planned-depth", "Checked and correct");
    return form;
  }

  test("a reason outlasts an edit of another field", () => {
    const form = createOverriddenForm();

    form.setText("remarks", "Slow drilling");

    expect(form.validateForSave()).toBe(true);
  });

  test("a reason is needed again when the offending value changes", () => {
    const form = createOverriddenForm();

    form.setText("base", "160");

    expect(form.validateForSave()).toBe(false);
  });
});

describe("values", () => {
  test("in feet, a typed depth is converted and an untouched one is exact", () => {
    const storedRecord = buildStratum(1.2, 2);
    const form = createForm("strata", {}, { storedRecord, depthUnit: "ft" });

    form.setText("base", "10");

    expect(getValues(form)).toMatchObject({ top: 1.2, base: 3.048 });
  });

  test("in feet, a fix replaces the typed text with an exact depth", () => {
    const form = createForm("strata", {}, { depthUnit: "ft" });
    form.setText("top", "3");

    form.setValues({ top: 1.2 });

    expect(getValues(form).top).toBe(1.2);
  });

  test.each([
    ["top", "3.94", 1.2],
    ["base", "13,12", 4],
    ["top", "3.95", 1.20396],
  ])("in feet, between 3.94 and 13.12 ft, a %s typed as %s is %d m", (fieldKey, text, expected) => {
    const records = [buildStratum(0, 1.2), buildStratum(4, 5)];
    const form = createForm("strata", {}, { records, depthUnit: "ft" });
    form.setText(fieldKey, text);
    expect(getValues(form)[fieldKey]).toBe(expected);
  });

  test("retyping a stored top closes a gap that is too small to be displayed", () => {
    const storedRecord = buildStratum(1.200912, 2);
    const records = [buildStratum(0, 1.2), storedRecord];
    const form = createForm("strata", {}, { records, storedRecord });
    form.setText("top", "1.20");
    expect(getValues(form).top).toBe(1.2);
  });

  test("an empty string clears a stored choice", () => {
    const storedRecord = buildRecord(LOCATION, { values: { top: 1, container: "Tub" } });
    const form = createForm("samples", {}, { storedRecord });

    form.setValues({ container: "" });

    expect(getValues(form)).toEqual({ top: 1 });
  });

  test("the legend follows the description", () => {
    const form = createForm("strata");
    form.setText("description", "CLAY");

    form.setText("description", "Sandy CLAY");

    expect(getValues(form).legendCode).toBe("203");
  });

  test("a legend that was chosen manually stays", () => {
    const form = createForm("strata", { description: "CLAY", legendCode: "220" });

    form.setText("description", "Sandy CLAY");

    expect(getValues(form).legendCode).toBe("220");
  });
});
