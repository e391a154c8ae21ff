import { GRID_LABEL_FONT_SIZE, type MapLayout, type MapSize } from "@rockhead/domain/map";
import { useThemeColor } from "@rockhead/ui/theme-color";
import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { CenteredText } from "./centered-text";

interface GridLayerProps {
  readonly layout: MapLayout;
  readonly size: MapSize;
}

export function GridLayer({ layout, size }: GridLayerProps): ReactElement {
  const path = layout.gridLines
    .map(({ isVertical, offset }) =>
      isVertical ? `M${offset} 0v${size.height}` : `M0 ${offset}h${size.width}`,
    )
    .join("");
  return (
    <>
      <Path d={path} stroke={useThemeColor("border")} />
      {layout.gridLabels.map((label, index) => (
        <CenteredText
          key={index}
          text={label.text}
          box={label}
          fontSize={GRID_LABEL_FONT_SIZE}
          color="muted-foreground"
          weight="regular"
        />
      ))}
    </>
  );
}
