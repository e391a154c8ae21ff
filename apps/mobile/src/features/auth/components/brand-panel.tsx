import { getMaterial } from "@rockhead/domain/geology";
import { Text } from "@rockhead/ui/text";
import { useThemeColor } from "@rockhead/ui/theme-color";
import { type ReactElement, useId, useState } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { getHatchFill, HatchPatterns } from "../../../components/geology/hatch-patterns";

const RIG_HEIGHT = 52;
const RIG_HALF_WIDTH = 20;

/** `left` and `right` are the layer's top at each edge, as a fraction of the ground's height. */
const LAYERS = [
  { material: getMaterial("topsoil"), left: 0, right: 0 },
  { material: getMaterial("clay"), left: 0.12, right: 0.16 },
  { material: getMaterial("sand"), left: 0.42, right: 0.32 },
  { material: getMaterial("gravel"), left: 0.56, right: 0.58 },
  { material: getMaterial("mudstone"), left: 0.84, right: 0.72 },
];

/** Its text is part of the picture, so it does not scale into the rig. */
export function BrandPanel({
  isSpacious = false,
}: {
  readonly isSpacious?: boolean;
}): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View className="grow overflow-hidden rounded-3xl bg-primary">
      <View className={isSpacious ? "px-8 pt-28 pb-24" : "px-5 pt-4"}>
        <Text variant="title" color="primary-foreground" maxFontSizeMultiplier={1}>
          Rockhead
        </Text>
        <Text color="primary-foreground" maxFontSizeMultiplier={1}>
          Log the ground, signal or not.
        </Text>
      </View>
      <View
        aria-hidden
        className="-mt-8 min-h-40 grow"
        onLayout={(event) => setSize(event.nativeEvent.layout)}
      >
        <View className="absolute">
          <GroundSection width={size.width} height={size.height} />
        </View>
      </View>
    </View>
  );
}

/** A rig over a borehole that reaches rock. */
function GroundSection({
  width,
  height,
}: {
  readonly width: number;
  readonly height: number;
}): ReactElement {
  const drawingId = useId();
  const rigColor = useThemeColor("primary-foreground");
  const holeColor = useThemeColor("ink");
  const getY = (fraction: number): number => RIG_HEIGHT + fraction * (height - RIG_HEIGHT);
  const rigX = width * 0.84;

  return (
    <Svg width={width} height={height}>
      <HatchPatterns drawingId={drawingId} materials={LAYERS.map(({ material }) => material)} />
      {LAYERS.map(({ material, left, right }) => (
        <Path
          key={material.key}
          d={`M0 ${getY(left)}C${width / 2} ${getY(left)} ${width / 2} ${getY(right)} ${width} ${getY(right)}V${height}H0Z`}
          fill={getHatchFill(drawingId, material)}
        />
      ))}
      <Path
        d={`M${rigX - RIG_HALF_WIDTH} ${RIG_HEIGHT}L${rigX} 3L${rigX + RIG_HALF_WIDTH} ${RIG_HEIGHT}M${rigX} 3V${RIG_HEIGHT}`}
        fill="none"
        stroke={rigColor}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path d={`M${rigX} ${RIG_HEIGHT}V${getY(0.88)}`} stroke={holeColor} strokeWidth={5} />
    </Svg>
  );
}
