import type { LogRecord } from "@rockhead/api-client";
import { isLayerTable, resolveLayerMaterial } from "@rockhead/domain/geology";
import { Icon } from "@rockhead/ui/icon";
import { type ReactElement, useId } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { getHatchFill, HatchPatterns } from "../../../components/geology/hatch-patterns";
import { getTableStyle } from "./table-presentation";

/** The hatch of a layer, or the table's icon for any other record. */
export function RecordSwatch({ record }: { readonly record: LogRecord }): ReactElement {
  const drawingId = useId();
  if (!isLayerTable(record.tableKey)) {
    return (
      <View className="size-10 items-center justify-center rounded-lg bg-muted">
        <Icon glyph={getTableStyle(record.tableKey).icon} size={20} color="muted-foreground" />
      </View>
    );
  }
  const material = resolveLayerMaterial(record);
  return (
    <View aria-hidden className="h-14 w-9 overflow-hidden rounded-lg">
      <Svg width="100%" height="100%">
        <HatchPatterns drawingId={drawingId} materials={[material]} />
        <Rect width="100%" height="100%" fill={getHatchFill(drawingId, material)} />
      </Svg>
    </View>
  );
}
