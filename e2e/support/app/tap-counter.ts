import { fireEventAsync, screen } from "@testing-library/react-native";
import { TextInput, type TextInputProps } from "react-native";

import { pressControl } from "./user-actions";

/** Drives a form with counted presses. Digits go only to the input that the form itself focused. */
export function createTapCounter() {
  let tapCount = 0;
  return {
    getTapCount: () => tapCount,
    async pressControl(...control: Parameters<typeof pressControl>) {
      tapCount += 1;
      await pressControl(...control);
    },
    async typeDigits(digits: string) {
      for (const digit of digits) {
        const input = getFocusedInput();
        await fireEventAsync.changeText(input, input.props.value + digit);
      }
    },
  };
}

/** Jest's `TextInput` has one mock `focus` method, whose last receiver is the focused input. */
function getFocusedInput() {
  const { contexts } = jest.mocked(TextInput.prototype.focus).mock;
  const { props } = contexts.at(-1) as { props: TextInputProps };
  return screen.getByLabelText(props["aria-label"]!);
}
