import type { FieldDef } from "@rockhead/api-client";
import { type ReactElement, useEffect, useRef } from "react";
import { type LayoutRectangle, View } from "react-native";

import { DescriptionComposer } from "./description/description-composer";
import { FieldControl } from "./fields/field-control";
import { ReadingChips } from "./fields/reading-chips";
import { BoundaryOffer } from "./findings/boundary-offer";
import { FindingList } from "./findings/finding-list";
import type { FieldRowFields } from "./form-presentation";
import { useFormSlice } from "./state/form-context";
import { isNumericField } from "./state/form-inputs";

export interface RowCallbacks {
  readonly scrollToRow: (row: View) => void;
  readonly onDescriptionLayout?: (field: FieldDef, layout: LayoutRectangle) => void;
}

interface FieldRowProps extends RowCallbacks {
  readonly fields: FieldRowFields;
}

/** One field or a pair, above the messages and chips that need the full width. */
export function FieldRow({
  fields,
  scrollToRow,
  onDescriptionLayout,
}: FieldRowProps): ReactElement {
  const rowRef = useRef<View>(null);
  const descriptionField = fields.find(({ type }) => type === "description");
  // Keeps two inputs level when only one label wraps. Chips are shorter, so they align by label.
  const alignmentClass = fields.every(isNumericField) ? "items-end" : "";
  const hasBase = useFormSlice(({ source }) =>
    fields.some(({ key }) => key === source.table.depthKeys?.base),
  );
  const { scrollRequest, readingField } = useFormSlice((state) => ({
    scrollRequest:
      fields.some(({ key }) => key === state.scrollRequest?.fieldKey) && state.scrollRequest,
    readingField: findReadingField(fields, state.activeInputId),
  }));

  useEffect(() => {
    if (scrollRequest && rowRef.current) scrollToRow(rowRef.current);
  }, [scrollRequest, scrollToRow]);

  return (
    <View
      ref={rowRef}
      collapsable={false}
      onLayout={
        descriptionField &&
        (({ nativeEvent }) => onDescriptionLayout?.(descriptionField, nativeEvent.layout))
      }
      className="gap-3"
    >
      <View className={`flex-row gap-2 ${alignmentClass}`}>
        {fields.map((field) => (
          <View key={field.key} className={field.type === "picklist" ? "flex-6" : "flex-5"}>
            <FieldControl field={field} />
          </View>
        ))}
      </View>
      {readingField && <ReadingChips field={readingField} />}
      <FindingList fieldKeys={fields.map(({ key }) => key)} />
      {hasBase && <BoundaryOffer />}
      {descriptionField && <DescriptionComposer field={descriptionField} />}
    </View>
  );
}

/** Two readings in one row share the chips, which then apply to the active one. */
function findReadingField(
  fields: FieldRowFields,
  activeInputId: string | null,
): FieldDef | undefined {
  const readings = fields.filter(({ type, formula }) => type === "reading" && !formula);
  return readings.find(({ key }) => readings.length === 1 || key === activeInputId);
}
