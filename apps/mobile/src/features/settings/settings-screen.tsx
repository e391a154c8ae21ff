import { CheckableRow } from "@rockhead/ui/checkable-row";
import { Columns } from "@rockhead/ui/columns";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { Screen } from "@rockhead/ui/screen";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { SelectRow } from "@rockhead/ui/select-row";
import { router } from "expo-router";
import Printer from "lucide-react-native/icons/printer";
import Ruler from "lucide-react-native/icons/ruler";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";

import { RadioGroup } from "../../components/forms/radio-group";
import { LabelSizeRow } from "../../components/label-size-row";
import { useSettings, useUpdateSettings } from "../../services/app-context";
import { AccountGroup } from "./components/account-group";

const UNIT_OPTIONS = [
  { value: "m", label: "Metres", description: "Depths such as 1.50 m" },
  { value: "ft", label: "Feet", description: "Depths such as 4.92 ft" },
] as const;

const THEME_OPTIONS = [
  { value: "system", label: "Automatic", description: "Follows the device" },
  { value: "light", label: "Light", description: "Easiest to read in the sun" },
  { value: "dark", label: "Dark", description: "For night shifts" },
] as const;

export function SettingsScreen(): ReactElement {
  const isTablet = usePaneCount() > 1;
  return (
    <Screen title="Settings">
      <ScrollBody>
        <Columns
          start={isTablet ? <ExpandedDisplayGroups /> : <DisplayGroup />}
          end={
            <>
              <LabelGroup />
              <AccountGroup />
            </>
          }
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

function ExpandedDisplayGroups(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <RadioGroup
        title="Units"
        options={UNIT_OPTIONS}
        value={settings.depthUnit}
        onChange={(depthUnit) => updateSettings({ depthUnit })}
      />
      <RadioGroup
        title="Appearance"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </>
  );
}

function LabelGroup(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ListGroup title="Labels">
      <ListRow
        icon={Printer}
        title="Printer and print queue"
        onPress={() => router.push("/printer")}
      />
      <LabelSizeRow />
      <CheckableRow
        role="switch"
        icon={Zap}
        title="Auto-print"
        subtitle="When a sample is first saved"
        isChecked={settings.isAutoPrintOn}
        onChange={(isAutoPrintOn) => updateSettings({ isAutoPrintOn })}
      />
    </ListGroup>
  );
}
