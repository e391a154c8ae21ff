import type { FieldDef } from "@rockhead/api-client";
import { findField } from "@rockhead/domain/tables";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import {
  memo,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from "react";
import { Keyboard, type LayoutRectangle, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { PinnedDescription } from "./description/pinned-description";
import { FieldRow, type RowCallbacks } from "./field-row";
import { FindingList } from "./findings/finding-list";
import { arrangeFieldRows } from "./form-presentation";
import { useForm, useFormSlice } from "./state/form-context";

/** Added to the usual space under the focused field, for three rows of suggestions. */
const SUGGESTION_CLEARANCE = 130;
/** How far into a description's row its text starts, below the label and the padding. */
const DESCRIPTION_TEXT_OFFSET = 56;
const SCROLL_MARGIN = 8;

interface FormBodyProps {
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
}

/** The scrolling fields of the form in `FormContext`. */
export function FormBody({ header, footer }: FormBodyProps): ReactElement {
  const form = useForm();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const descriptionLayouts = useRef(new Map<string, LayoutRectangle>());
  const [pinnedKey, setPinnedKey] = useState("");
  const pinnedField = useFormSlice(({ source }) => findField(source.table, pinnedKey));
  const hasSuggestions = useFormSlice(
    ({ source, activeInputId }) =>
      findField(source.table, activeInputId ?? "")?.type === "description",
  );

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidHide", () => form.setActiveInput(null));
    return () => subscription.remove();
  }, [form]);

  useEffect(
    () =>
      form.state.subscribe(({ scrollRequest }, previous) => {
        const isNewRequest = scrollRequest !== previous.scrollRequest;
        if (isNewRequest && scrollRequest?.fieldKey === null)
          scrollViewRef.current?.scrollTo({ y: 0 });
      }),
    [form],
  );

  const scrollToRow = useCallback((row: View) => {
    if (!contentRef.current) return;
    row.measureLayout(contentRef.current, (_, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) }),
    );
  }, []);

  const storeDescriptionLayout = useCallback((field: FieldDef, layout: LayoutRectangle) => {
    descriptionLayouts.current.set(field.key, layout);
  }, []);

  function updatePinnedKey(scrollOffset: number): void {
    const [fieldKey = ""] =
      [...descriptionLayouts.current].find(
        ([, { y, height }]) =>
          scrollOffset > y + DESCRIPTION_TEXT_OFFSET &&
          scrollOffset < y + height - DESCRIPTION_TEXT_OFFSET,
      ) ?? [];
    setPinnedKey(fieldKey);
  }

  return (
    <View className="flex-1">
      <ScrollBody
        ref={scrollViewRef}
        extraClearance={hasSuggestions ? SUGGESTION_CLEARANCE : 0}
        onScroll={({ nativeEvent }) => updatePinnedKey(nativeEvent.contentOffset.y)}
      >
        <View ref={contentRef} collapsable={false} className="gap-3">
          {header}
          <FindingList fieldKeys={[null]} />
          <FieldRows scrollToRow={scrollToRow} onDescriptionLayout={storeDescriptionLayout} />
          {footer}
        </View>
      </ScrollBody>
      {pinnedField && <PinnedDescription field={pinnedField} />}
    </View>
  );
}

export const FieldRows = memo(function FieldRows(callbacks: RowCallbacks): ReactElement[] {
  const visibleFields = useFormSlice(({ evaluation }) => evaluation.visibleFields);
  return arrangeFieldRows(visibleFields).map((fields) => (
    <FieldRow key={fields[0].key} fields={fields} {...callbacks} />
  ));
});
