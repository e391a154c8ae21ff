import { formatLabelSize, LABEL_SIZES } from "@rockhead/domain/labels";
import { Columns } from "@rockhead/ui/columns";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { Screen } from "@rockhead/ui/screen";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { SelectRow } from "@rockhead/ui/select-row";
import { ToggleRow } from "@rockhead/ui/toggle-row";
import { router } from "expo-router";
import Printer from "lucide-react-native/icons/printer";
import Ruler from "lucide-react-native/icons/ruler";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Tag from "lucide-react-native/icons/tag";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";

import { useSettings, useUpdateSettings } from "../../services/app-context";
import { AccountGroup } from "./components/account-group";

const UNIT_OPTIONS = [
  { value: "m", label: "Metres" },
  { value: "ft", label: "Feet" },
] as const;

const THEME_OPTIONS = [
  { value: "system", label: "Automatic", description: "Follows the device" },
  { value: "light", label: "Light", description: "Easiest to read in the sun" },
  { value: "dark", label: "Dark", description: "For night shifts" },
] as const;

const LABEL_SIZE_OPTIONS = LABEL_SIZES.map(formatLabelSize).map((label) => ({
  value: label,
  label,
}));

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <ScrollBody>
        <Columns
          start={
            <>
              <DisplayGroup />
              <LabelGroup />
            </>
          }
          end={<AccountGroup />}
        />
      </ScrollBody>
    </Screen>
  );
}

function DisplayGroup(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ListGroup title="Display">
      <SelectRow
        icon={Ruler}
        title="Units"
        options={UNIT_OPTIONS}
        value={settings.depthUnit}
        onChange={(depthUnit) => updateSettings({ depthUnit })}
      />
      <SelectRow
        icon={SunMoon}
        title="Appearance"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </ListGroup>
  );
}

function LabelGroup(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  function selectLabelSize(label: string): void {
    const labelSize = LABEL_SIZES.find((size) => formatLabelSize(size) === label);
    if (labelSize) updateSettings({ labelSize });
  }

  return (
    <ListGroup title="Labels">
      <ListRow
        icon={Printer}
        title="Printer and print queue"
        onPress={() => router.push("/printer")}
      />
      <SelectRow
        icon={Tag}
        title="Label size"
        options={LABEL_SIZE_OPTIONS}
        value={formatLabelSize(settings.labelSize)}
        onChange={selectLabelSize}
      />
      <ToggleRow
        role="switch"
        icon={Zap}
        title="Auto-print"
        subtitle="Label each new sample as it’s saved"
        isChecked={settings.isAutoPrintOn}
        onChange={(isAutoPrintOn) => updateSettings({ isAutoPrintOn })}
      />
    </ListGroup>
  );
}
