import { Button } from "@rockhead/ui/button";
import { Chip } from "@rockhead/ui/chip";
import { ChipGroup } from "@rockhead/ui/chip-group";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { TextField } from "@rockhead/ui/text-field";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { setMembership } from "../dispatch-form";
import { COMMON_TESTS_BY_CATEGORY, formatTests, parseTests, type TestsDraft } from "../tests-form";

const MAX_TEXT_LENGTH = 300;

interface TestsSheetProps {
  readonly title: string;
  readonly initialTests: string;
  /** Called on every edit, so closing the sheet loses nothing. */
  readonly onChange: (requestedTests: string) => void;
  readonly onClose: () => void;
}

export function TestsSheet(props: TestsSheetProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <TestsFields {...props} />
      <View className="px-4 pt-2 pb-4">
        <Button label="Done" onPress={props.onClose} />
      </View>
    </Sheet>
  );
}

function TestsFields({ initialTests, onChange }: TestsSheetProps): ReactElement {
  const [draft, setDraft] = useState(() => parseTests(initialTests));

  function updateDraft(changes: Partial<TestsDraft>): void {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    onChange(formatTests(nextDraft));
  }

  function renderChip(test: string): ReactElement {
    const isSelected = draft.commonTests.includes(test);
    const commonTests = setMembership(draft.commonTests, [test], !isSelected);
    return (
      <Chip
        key={test}
        role="checkbox"
        label={test}
        isSelected={isSelected}
        onPress={() => updateDraft({ commonTests })}
      />
    );
  }

  return (
    <SheetBody>
      <TextField
        label="Suite or other tests"
        value={draft.otherText}
        maxLength={MAX_TEXT_LENGTH}
        onChangeText={(otherText) => updateDraft({ otherText })}
      />
      {Object.entries(COMMON_TESTS_BY_CATEGORY).map(([category, tests]) => (
        <ChipGroup key={category} label={category}>
          {tests.map(renderChip)}
        </ChipGroup>
      ))}
    </SheetBody>
  );
}
