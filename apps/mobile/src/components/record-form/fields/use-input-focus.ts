import type { TextFieldProps } from "@rockhead/ui/text-field";
import { useEffect, useRef } from "react";
import { Keyboard, type TextInput } from "react-native";

import { useForm, useFormSlice } from "../state/form-context";

type FocusProps = Pick<
  TextFieldProps,
  "ref" | "autoFocus" | "onFocus" | "onSubmitEditing" | "submitBehavior"
>;

export function useIsInputActive(inputId: string): boolean {
  return useFormSlice(({ activeInputId }) => activeInputId === inputId);
}

/** The props that keep a text input's focus and the form's `activeInputId` in agreement. */
export function useInputFocus(inputId: string): FocusProps {
  const form = useForm();
  const ref = useRef<TextInput>(null);
  const isActive = useIsInputActive(inputId);

  useEffect(() => {
    if (isActive) ref.current?.focus();
  }, [isActive]);

  useEffect(() => {
    // Android's back button hides the keyboard without a blur, so showing it again fires no onFocus.
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (ref.current?.isFocused()) form.setActiveInput(inputId);
    });
    return () => subscription.remove();
  }, [form, inputId]);

  return {
    ref,
    autoFocus: isActive,
    submitBehavior: "submit",
    onFocus: () => form.setActiveInput(inputId),
    onSubmitEditing: () => form.moveFocus(1),
  };
}
