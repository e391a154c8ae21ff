import { formatLabelSize, LABEL_SIZES } from "@rockhead/domain/labels";
import { SelectRow } from "@rockhead/ui/select-row";
import Tag from "lucide-react-native/icons/tag";
import type { ReactElement } from "react";

import { useSettings, useUpdateSettings } from "../services/app-context";

const OPTIONS = LABEL_SIZES.map(formatLabelSize).map((label) => ({ value: label, label }));

export function LabelSizeRow(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  function selectLabelSize(label: string): void {
    const labelSize = LABEL_SIZES.find((size) => formatLabelSize(size) === label);
    if (labelSize) updateSettings({ labelSize });
  }

  return (
    <SelectRow
      icon={Tag}
      title="Label size"
      options={OPTIONS}
      value={formatLabelSize(settings.labelSize)}
      onChange={selectLabelSize}
    />
  );
}
