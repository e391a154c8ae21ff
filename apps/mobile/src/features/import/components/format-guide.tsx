import { Card } from "@rockhead/ui/card";
import { Columns } from "@rockhead/ui/columns";
import { Icon, type IconGlyph } from "@rockhead/ui/icon";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import Layers from "lucide-react-native/icons/layers";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { View } from "react-native";

interface FormatDescription {
  readonly icon: IconGlyph;
  readonly title: string;
  readonly message: string;
  /** Each column's heading and one value. */
  readonly exampleColumns: Readonly<Record<string, string>>;
}

interface FormatGuideProps {
  readonly onPickFile: () => void;
}

const CSV_FORMAT: FormatDescription = {
  icon: MapPin,
  title: "Locations from CSV",
  message: "Planned or surveyed positions, saved from a spreadsheet. Only the ID is needed.",
  exampleColumns: { ID: "BH1", Easting: "429157", Northing: "433623", Level: "45.20" },
};
const AGS_FORMAT: FormatDescription = {
  icon: Layers,
  title: "Logs from AGS4",
  message: "Locations with their strata, samples and tests, from an earlier investigation.",
  exampleColumns: { LOCA: "Holes", GEOL: "Strata", SAMP: "Samples", ISPT: "SPTs" },
};

export function FormatGuide({ onPickFile }: FormatGuideProps): ReactElement {
  return (
    <>
      <Columns
        start={<FormatCard {...CSV_FORMAT} onPickFile={onPickFile} />}
        end={<FormatCard {...AGS_FORMAT} onPickFile={onPickFile} />}
      />
      <Text variant="secondary" className="px-1">
        You’ll see what will change before anything is saved. Importing a file twice adds nothing.
      </Text>
    </>
  );
}

function FormatCard({
  icon,
  title,
  message,
  exampleColumns,
  onPickFile,
}: FormatDescription & FormatGuideProps): ReactElement {
  return (
    <Pressable onPress={onPickFile}>
      <Card>
        <View className="flex-row items-center gap-3">
          <View className="size-10 items-center justify-center rounded-xl bg-primary-soft">
            <Icon glyph={icon} size={22} color="primary" />
          </View>
          <Text variant="heading" className="flex-1">
            {title}
          </Text>
        </View>
        <Text variant="secondary">{message}</Text>
        <View aria-hidden className="flex-row overflow-hidden rounded-xl border border-border">
          {Object.entries(exampleColumns).map(([heading, value]) => (
            <View key={heading} className="shrink grow">
              <Text variant="caption" numberOfLines={1} className="bg-muted px-2 py-1">
                {heading}
              </Text>
              <Text variant="secondary" numberOfLines={1} className="px-2 py-1">
                {value}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Pressable>
  );
}
