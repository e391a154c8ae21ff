import { encodeCode128 } from "@rockhead/domain/barcodes";
import type { LabelContent } from "@rockhead/domain/labels";
import { Text } from "@rockhead/ui/text";
import { useThemeColor } from "@rockhead/ui/theme-color";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

/** Black on white in both themes, as the label prints. */
export function LabelPreview({ content }: { readonly content: LabelContent }): ReactElement {
  return (
    <View className="gap-1 rounded-2xl border border-dashed border-input-border bg-paper px-4 py-3">
      <LabelLine variant="subheading" start={content.title} end={content.depthRange} />
      <LabelLine variant="secondary" start={content.project} end={content.date} />
      <View className="items-center pt-2">
        <Barcode text={content.barcode} />
        <Text variant="strong" color="ink" selectable className="text-center">
          {content.barcode}
        </Text>
      </View>
      <LabelLine variant="secondary" start={content.sampler} end={content.container} />
    </View>
  );
}

interface LabelLineProps {
  readonly variant: "subheading" | "secondary";
  readonly start: string;
  readonly end: string;
}

function LabelLine({ variant, start, end }: LabelLineProps): ReactElement | null {
  if (start === "" && end === "") return null;
  return (
    <View className="flex-row gap-3">
      <Text variant={variant} color="ink" numberOfLines={2} className="flex-1">
        {start}
      </Text>
      <Text variant={variant} color="ink">
        {end}
      </Text>
    </View>
  );
}

function Barcode({ text }: { readonly text: string }): ReactElement | null {
  const inkColor = useThemeColor("ink");
  const symbol = encodeCode128(text);
  if (!symbol) return null;

  const path = symbol.bars.map(({ x, width }) => `M${x} 0h${width}v1H${x}z`).join("");
  return (
    <View
      accessible
      role="img"
      aria-label={`Barcode ${text}`}
      className="h-16 w-full md:h-28 xl:h-40"
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${symbol.moduleCount} 1`}
        preserveAspectRatio="none"
      >
        <Path d={path} fill={inkColor} />
      </Svg>
    </View>
  );
}
