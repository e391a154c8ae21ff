import type { LogRecord } from "@rockhead/api-client";
import { TABLE_KEYS } from "@rockhead/domain/tables";
import { ActionBar } from "@rockhead/ui/action-bar";
import { Button } from "@rockhead/ui/button";
import { Columns } from "@rockhead/ui/columns";
import { EmptyState } from "@rockhead/ui/empty-state";
import { IconButton } from "@rockhead/ui/icon-button";
import { Notice } from "@rockhead/ui/notice";
import { Screen } from "@rockhead/ui/screen";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { router, useLocalSearchParams } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";

import { openRowEditor } from "../../components/open-row-editor";
import { openRecordForm } from "../../components/record-form/open-record-form";
import { ScreenLoader } from "../../components/screen-loader";
import { StatGrid } from "../../components/stat-grid";
import { joinDetails } from "../../presentation/details";
import { useLocalQuery } from "../../queries/use-local-query";
import { navigateBack } from "../../services/navigate-back";
import { ShiftCard } from "./components/shift-card";
import { SignatureCard } from "./components/signature-card";
import { WorkSections } from "./components/work-sections";
import { readShiftScope, type ShiftScope } from "./shift-scope";
import { useDailyRecordController } from "./use-daily-record-controller";

const TITLE = "Daily record";

interface DailyRecordViewProps {
  readonly scope: ShiftScope;
  readonly shift: LogRecord;
}

export function DailyRecordScreen(): ReactElement {
  const { locationId, shiftId } = useLocalSearchParams<{ locationId: string; shiftId?: string }>();
  const query = useLocalQuery(["shiftScope", locationId], (store) =>
    readShiftScope(store, locationId),
  );
  const shift = query.data?.shifts.find(({ id }) => id === shiftId) ?? query.data?.shifts[0];
  return (
    <ScreenLoader title={TITLE} query={query}>
      {(scope) => (
        <Screen
          title={TITLE}
          subtitle={joinDetails(scope.location.locId, scope.project.name)}
          onBack={navigateBack}
          headerActions={
            shift && (
              <IconButton label="Edit shift" icon={Pencil} onPress={() => openRowEditor(shift)} />
            )
          }
        >
          {shift ? (
            <DailyRecordView key={shift.id} scope={scope} shift={shift} />
          ) : (
            <EmptyState
              icon={FileText}
              title="No shifts yet"
              message="A daily record totals what was logged between the start and end of a shift."
              action={{
                label: "Add shift",
                onPress: () => openRecordForm({ locationId, tableKey: TABLE_KEYS.shifts }),
              }}
            />
          )}
        </Screen>
      )}
    </ScreenLoader>
  );
}

function DailyRecordView({ scope, shift }: DailyRecordViewProps): ReactElement {
  const controller = useDailyRecordController(scope, shift);
  const { dailyRecord } = controller;
  return (
    <>
      <ScrollBody>
        {dailyRecord.signatures.map(({ fieldKey, changeWarning }) =>
          changeWarning === null ? null : (
            <Notice key={fieldKey} tone="warning" message={changeWarning} />
          ),
        )}
        <Columns
          start={
            <>
              <ShiftCard
                dailyRecord={dailyRecord}
                shift={shift}
                shifts={scope.shifts}
                onSelect={(shiftId) => router.setParams({ shiftId })}
              />
              <StatGrid stats={dailyRecord.totals} />
              <SignatureCard {...controller} />
            </>
          }
          end={<WorkSections locationId={scope.location.id} sections={dailyRecord.sections} />}
        />
      </ScrollBody>
      <ActionBar>
        <Button
          label="Share PDF"
          icon={Share}
          isBusy={controller.isBusy}
          onPress={controller.shareDailyRecord}
          className="flex-1"
        />
      </ActionBar>
    </>
  );
}
