import {
  applySuggestion,
  PHONE_SUGGESTION_COUNT,
  RECENT_DESCRIPTION_LIMIT,
  SuggestionModel,
  suggestText,
} from "..";
import { resolveDescriptionTerms } from "../../descriptions";

function createModel(...descriptions: string[]): SuggestionModel {
  return new SuggestionModel(resolveDescriptionTerms({}), descriptions);
}

test("a new project completes words from the pack's terms", () => {
  expect(suggestText(createModel(), "Dense suba")).toEqual(["subangular"]);
});

test("the next word depends on the preceding words", () => {
  const model = createModel("Firm brown CLAY", "Dense brown SAND", "Dense brown SAND");
  expect(suggestText(model, "Firm brown ")[0]).toBe("CLAY");
});

test("a repeated phrase is offered beside its first word", () => {
  const description = "Firm CLAY. Gravel is of flint.";
  expect(suggestText(createModel(description, description), "Soft CLAY.").slice(0, 2)).toEqual([
    "Gravel is of flint.",
    "Gravel",
  ]);
});

test.each([
  ["fine GRAVEL of", "fine GRAVEL"],
  ["laminated brown mottled bluish", "laminated brown"],
])("the phrase %j needs another word, so it is offered as %j", (phrase, expected) => {
  const descriptions = [..."abcdef"].map((lastWord) => `Dense ${phrase} ${lastWord}`);
  expect(suggestText(createModel(...descriptions), "Dense ")[0]).toBe(expected);
});

test("a full stop is not offered after a word that never ended a sentence", () => {
  expect(suggestText(createModel("Firm CLAY. Wet. Cold."), "Firm ")).not.toContain(".");
});

test("a word is suggested as soon as its description is added", () => {
  const model = createModel();
  model.addDescription("Weak grey PSAMMITE");
  expect(suggestText(model, "Strong ps")).toEqual(["PSAMMITE"]);
});

test("a description older than the limit no longer affects suggestions", () => {
  const recentDescriptions = Array<string>(RECENT_DESCRIPTION_LIMIT).fill("Weak grey CHALK.");
  const model = createModel("Weak grey PSAMMITE.");
  recentDescriptions.forEach((description) => model.addDescription(description));
  expect(model).toEqual(createModel(...recentDescriptions));
});

test("short suggestions are limited by count", () => {
  const model = createModel(..."abcdefghijkl".split("").map((letter) => `Z${letter}`));
  expect(suggestText(model, "Z")).toHaveLength(PHONE_SUGGESTION_COUNT);
});

test("long suggestions are limited to three rows", () => {
  const model = createModel(..."abcdef".split("").map((letter) => `Z${letter.repeat(25)}`));
  expect(suggestText(model, "Z")).toHaveLength(3);
});

test.each([
  ["", "Firm", "Firm "],
  ["Firm br", "brown sandy", "Firm brown sandy "],
  ["Firm CLAY ", ". Gravel is", "Firm CLAY. Gravel is "],
  ["Firm CLAY.", "Gravel", "Firm CLAY. Gravel "],
  ["Wet below 1.", "1.50m", "Wet below 1.50m "],
])("%j with the suggestion %j becomes %j", (text, suggestion, expectedText) => {
  expect(applySuggestion(text, suggestion)).toBe(expectedText);
});
