import { formatLabelSize, LABEL_SIZES } from "@rockhead/domain/labels";
import { getBarcodeCapacity } from "@rockhead/formats/zpl";
import type { ReactElement } from "react";

import { RadioGroup } from "../../../components/forms/radio-group";
import { joinDetails } from "../../../presentation/details";
import { useSettings, useUpdateSettings } from "../../../services/app-context";

const MM_PER_INCH = 25.4;

const OPTIONS = LABEL_SIZES.map((size) => ({
  size,
  value: formatLabelSize(size),
  label: formatLabelSize(size),
  description: joinDetails(
    `${Math.round(size.widthMm / MM_PER_INCH)}-inch roll`,
    `codes up to ${getBarcodeCapacity(size)} characters`,
  ),
}));

export function LabelSizeGroup(): ReactElement {
  const { labelSize } = useSettings();
  const updateSettings = useUpdateSettings();

  function selectOption(selectedValue: string): void {
    const option = OPTIONS.find(({ value }) => value === selectedValue);
    if (option) updateSettings({ labelSize: option.size });
  }

  return (
    <RadioGroup
      title="Label size"
      options={OPTIONS}
      value={formatLabelSize(labelSize)}
      onChange={selectOption}
    />
  );
}
