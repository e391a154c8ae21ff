import fc from "fast-check";

import { listChipGroups, resolveDescriptionTerms, toggleDescriptionTerm } from "..";
import type { DescriptionSlotKey } from "..";
import { composeText } from "../compose";
import { parseSelection } from "../parse";

const TERMS = resolveDescriptionTerms({});

/** `chips` is a comma-separated list of `slotKey=term`. */
function tapChips(chips: string, initialText = "", terms = TERMS): string {
  return chips.split(", ").reduce((text, chip) => {
    const [slotKey, term] = chip.split("=") as [DescriptionSlotKey, string];
    return toggleDescriptionTerm(text, slotKey, term, terms);
  }, initialText);
}

function listSlotKeys(text: string, terms = TERMS): string[] {
  return listChipGroups(text, terms).map((group) => group.slotKey);
}

describe("composing", () => {
  test.each([
    [
      "Firm dark brown slightly sandy CLAY.",
      "soil=CLAY, secondary=slightly sandy, color=brown, color=dark, consistency=firm",
    ],
    [
      "Firm brown mottled grey slightly gravelly CLAY with low cobble content. Gravel is subangular fine to coarse of sandstone. (GLACIAL TILL)",
      "soil=CLAY, geologicalUnit=GLACIAL TILL, consistency=firm, color=brown, color=mottled, color=grey, secondary=slightly gravelly, cobbleContent=low cobble content, gravelSize=coarse, gravelSize=fine, gravelShape=subangular, gravelLithology=sandstone",
    ],
    [
      "Medium dense very sandy subrounded medium GRAVEL of flint and chalk. Sand is fine.",
      "soil=GRAVEL, density=medium dense, secondary=very sandy, gravelShape=subrounded, gravelSize=medium, sandSize=fine, gravelLithology=flint, gravelLithology=chalk",
    ],
    [
      "MADE GROUND: Grey fine SAND with occasional glass fragments. Slight hydrocarbon odour.",
      "origin=MADE GROUND, soil=SAND, color=grey, sandSize=fine, inclusions=glass fragments, inclusionFrequency=occasional, observations=slight hydrocarbon odour",
    ],
    [
      "Medium strong thinly bedded light grey fine grained SANDSTONE.",
      "rock=SANDSTONE, grainSize=fine, strength=medium strong, structure=thinly bedded, color=light, color=grey",
    ],
  ])("chips write %s", (expectedText, chips) => {
    expect(tapChips(chips)).toBe(expectedText);
  });

  test("a second tap removes a term", () => {
    expect(tapChips("consistency=firm", "Firm brown CLAY.")).toBe("Brown CLAY.");
  });

  test("adjacent consistencies form a range", () => {
    expect(tapChips("consistency=soft", "Firm CLAY.")).toBe("Soft to firm CLAY.");
  });

  test("a consistency that is not adjacent replaces the selected one", () => {
    expect(tapChips("consistency=stiff", "Soft CLAY.")).toBe("Stiff CLAY.");
  });

  test("another amount of a secondary soil replaces the selected one", () => {
    expect(tapChips("secondary=very sandy", "Slightly sandy CLAY.")).toBe("Very sandy CLAY.");
  });

  test("changing the principal type keeps only the terms that apply to it", () => {
    expect(tapChips("rock=MUDSTONE", "Firm grey sandy CLAY.")).toBe("Grey MUDSTONE.");
  });

  test("any sequence of chips gives a text that the chips can still rewrite", () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(20), fc.nat(20)), { minLength: 15 }), (taps) => {
        const text = taps.reduce((currentText, [groupIndex, chipIndex]) => {
          const groups = listChipGroups(currentText, TERMS);
          const { slotKey, chips } = groups[groupIndex % groups.length]!;
          const { term } = chips[chipIndex % chips.length]!;
          return toggleDescriptionTerm(currentText, slotKey, term, TERMS);
        }, "");
        const { head, tail } = composeText(parseSelection(text, TERMS));
        expect((head + tail).toLowerCase()).toBe(text.trim().toLowerCase());
      }),
      { numRuns: 30, endOnFailure: true },
    );
  });
});

describe("manual edits", () => {
  test("text around the composed sentence is kept", () => {
    expect(tapChips("consistency=soft", "Grass over brown CLAY. Land drain at 0.4 m.")).toBe(
      "Grass over soft brown CLAY. Land drain at 0.4 m.",
    );
  });

  test.each(["Firm CLAY. Rare decayed wood.", "Firm, friable CLAY with peat lenses."])(
    "the geological unit is written last, in brackets, after %j",
    (text) => {
      expect(tapChips("geologicalUnit=ALLUVIUM", text)).toBe(`${text} (ALLUVIUM)`);
    },
  );

  test("a chip rewrites the composed sentence when typed text precedes the unit", () => {
    expect(tapChips("inclusions=rootlets", "Firm CLAY. Land drain at 0.4 m. (HEAD)")).toBe(
      "Firm CLAY with rootlets. Land drain at 0.4 m. (HEAD)",
    );
  });

  test("a second tap removes a unit that follows typed text", () => {
    expect(tapChips("geologicalUnit=HEAD", "Firm CLAY. Land drain at 0.4 m. (HEAD)")).toBe(
      "Firm CLAY. Land drain at 0.4 m.",
    );
  });

  test("text after the principal type is kept", () => {
    expect(tapChips("color=grey", "Firm CLAY with peat lenses.")).toBe(
      "Firm grey CLAY with peat lenses.",
    );
  });

  test("a chip appends its term to a sentence that was reworded", () => {
    expect(tapChips("inclusions=rootlets", "Firm, friable CLAY with")).toBe(
      "Firm, friable CLAY with rootlets",
    );
  });

  test("a chip removes nothing from a sentence that was reworded", () => {
    expect(tapChips("consistency=firm", "Firm, friable CLAY.")).toBe("Firm, friable CLAY.");
  });

  test("a principal type completes the words typed before it", () => {
    expect(tapChips("soil=CLAY", "TOPSOIL: Friable brown")).toBe("TOPSOIL: Friable brown CLAY.");
  });
});

describe("chip groups", () => {
  test("an empty description offers the principal types and the origin", () => {
    expect(listSlotKeys("")).toEqual(["soil", "rock", "origin"]);
  });

  test.each([
    ["CLAY.", ["soil", "consistency", "color"]],
    ["SAND.", ["soil", "density", "color"]],
    ["CHALK.", ["rock", "strength", "color"]],
  ])("%s starts with the groups %j", (text, expectedKeys) => {
    expect(listSlotKeys(text).slice(0, 3)).toEqual(expectedKeys);
  });

  test("the chips of a saved description are selected", () => {
    const chips = listChipGroups("Very stiff grey CLAY.", TERMS).flatMap((group) => group.chips);
    const labels = chips.filter((chip) => chip.isSelected).map((chip) => chip.label);
    expect(labels).toEqual(["CLAY", "Very stiff", "Grey"]);
  });

  test("a pack's own terms compose like the default ones", () => {
    const terms = resolveDescriptionTerms({
      descriptionTerms: { soil: ["LOESS"], color: ["buff", "pinkish"] },
    });
    expect(tapChips("soil=LOESS, color=buff, color=pinkish, consistency=firm", "", terms)).toBe(
      "Firm pinkish buff LOESS.",
    );
  });

  test("a slot that the pack empties is hidden", () => {
    const terms = resolveDescriptionTerms({ descriptionTerms: { rock: [] } });
    expect(listSlotKeys("", terms)).not.toContain("rock");
  });
});
