import { Button } from "@rockhead/ui/button";
import { SheetScrollView, type SheetScrollViewHandle } from "@rockhead/ui/sheet-scroll-view";
import { type ReactElement, type ReactNode, useCallback, useRef } from "react";
import { View } from "react-native";

import { ErrorNotice } from "../../../components/error-notice";
import { FindingList } from "../../../components/record-form/findings/finding-list";
import { FieldRows } from "../../../components/record-form/form-body";
import { FormContext } from "../../../components/record-form/state/form-context";
import { type ShiftControllerInput, useShiftController } from "./use-shift-controller";

interface ShiftFormBodyProps extends ShiftControllerInput {
  readonly header: ReactNode;
  readonly submitLabel: string;
}

export function ShiftFormBody({ header, submitLabel, ...input }: ShiftFormBodyProps): ReactElement {
  const { sectionForms, isSaving, saveError, submitForms } = useShiftController(input);
  const scrollViewRef = useRef<SheetScrollViewHandle>(null);
  const contentRef = useRef<View>(null);

  const scrollToRow = useCallback((row: View) => {
    if (!contentRef.current) return;
    row.measureLayout(contentRef.current, (_, y) => scrollViewRef.current?.scrollToOffset(y));
  }, []);

  return (
    <>
      <SheetScrollView ref={scrollViewRef}>
        <View ref={contentRef} collapsable={false} className="gap-3 px-4 pb-4">
          {header}
          {sectionForms.map(({ table, form }) => (
            <FormContext key={table.key} value={form}>
              <FieldRows scrollToRow={scrollToRow} />
              <FindingList fieldKeys={[null]} />
            </FormContext>
          ))}
        </View>
      </SheetScrollView>
      <View className="gap-2 border-t border-border px-4 py-3">
        <ErrorNotice error={saveError} />
        <Button label={submitLabel} isBusy={isSaving} onPress={submitForms} />
      </View>
    </>
  );
}
