import type { LogRecord, TableDef } from "@rockhead/api-client";
import { summarizeRecord } from "@rockhead/domain/records";
import { getRecordNoun } from "@rockhead/domain/tables";
import { formatDepthRange } from "@rockhead/domain/units";
import { Button } from "@rockhead/ui/button";
import { Card } from "@rockhead/ui/card";
import { NumberField } from "@rockhead/ui/number-field";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { Text } from "@rockhead/ui/text";
import Scissors from "lucide-react-native/icons/scissors";
import type { ReactElement } from "react";
import { View } from "react-native";

import { CompletedLocationNotice } from "../../../components/completed-location-notice";
import { ErrorNotice } from "../../../components/error-notice";
import { useSettings } from "../../../services/app-context";
import { RecordSwatch } from "../record-list/record-swatch";
import type { ControllerProps } from "../use-activity-log-controller";
import { useSplitController } from "./use-split-controller";

interface SplitSheetProps extends ControllerProps {
  readonly table: TableDef;
}

interface SplitPreviewProps {
  readonly table: TableDef;
  readonly layer: LogRecord;
  readonly depth: number;
}

export function SplitSheet({ controller, table }: SplitSheetProps): ReactElement {
  return (
    <Sheet title={`Split ${getRecordNoun(table)}`} onClose={controller.closeSheet}>
      <SplitForm controller={controller} table={table} />
    </Sheet>
  );
}

function SplitForm({ controller, table }: SplitSheetProps): ReactElement {
  const { split, ...form } = useSplitController(controller, table);
  return (
    <SheetBody>
      <CompletedLocationNotice location={controller.log.location} />
      <NumberField
        label="Split at"
        unit={controller.source.depthUnit}
        hint="Both parts keep the description."
        value={form.depthText}
        error={form.depthError}
        onChangeText={form.changeDepthText}
        onSubmitEditing={form.submitSplit}
        autoFocus
      />
      {split.ok && <SplitPreview table={table} layer={split.layer} depth={split.depth} />}
      <ErrorNotice error={form.saveError} />
      <Button label="Split" icon={Scissors} isBusy={form.isSaving} onPress={form.submitSplit} />
    </SheetBody>
  );
}

function SplitPreview({ table, layer, depth }: SplitPreviewProps): ReactElement {
  const { depthUnit } = useSettings();
  return (
    <Card className="flex-row items-center gap-3 py-2.5">
      <RecordSwatch record={layer} />
      <View className="flex-1">
        <Text variant="subheading">{formatDepthRange(layer.top, depth, depthUnit)}</Text>
        <Text variant="subheading">{formatDepthRange(depth, layer.base, depthUnit)}</Text>
        <Text variant="secondary" numberOfLines={1}>
          {summarizeRecord(table, layer.values, depthUnit)}
        </Text>
      </View>
    </Card>
  );
}
