import { ActionBar } from "@rockhead/ui/action-bar";
import { Badge } from "@rockhead/ui/badge";
import { Button } from "@rockhead/ui/button";
import { Columns } from "@rockhead/ui/columns";
import { IconButton } from "@rockhead/ui/icon-button";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { Notice } from "@rockhead/ui/notice";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { Screen } from "@rockhead/ui/screen";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { router, useLocalSearchParams } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import History from "lucide-react-native/icons/history";
import Pencil from "lucide-react-native/icons/pencil";
import Printer from "lucide-react-native/icons/printer";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import type { ReactElement } from "react";
import { View } from "react-native";

import { LabelPreview } from "../../components/label-preview";
import { openCamera } from "../../components/photos/open-camera";
import { PhotoStrip } from "../../components/photos/photo-strip";
import { ScreenLoader } from "../../components/screen-loader";
import { PENDING_BADGE } from "../../presentation/badges";
import { joinDetails } from "../../presentation/details";
import { getSampleName } from "../../presentation/row-names";
import { useLocalQuery } from "../../queries/use-local-query";
import { useSettings } from "../../services/app-context";
import { navigateBack } from "../../services/navigate-back";
import { ContainerSheet } from "./components/container-sheet";
import { DetailGroup } from "./components/detail-group";
import { LabelNotice } from "./components/label-notice";
import { groupSampleDetails } from "./sample-presentation";
import { readSampleScope, type SampleScope } from "./sample-scope";
import { useCloseAfterDeletion } from "./use-close-after-deletion";
import { useSampleController } from "./use-sample-controller";

interface ScopeProps {
  readonly scope: SampleScope;
}

export function SampleDetailScreen(): ReactElement {
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  const query = useLocalQuery(["sampleScope", recordId], (store) =>
    readSampleScope(store, recordId),
  );
  useCloseAfterDeletion(recordId);
  return (
    <ScreenLoader title="Sample" query={query}>
      {(scope) => <SampleView scope={scope} />}
    </ScreenLoader>
  );
}

function SampleView({ scope }: ScopeProps): ReactElement {
  const { project, location, record, duplicateSampleId } = scope;
  const controller = useSampleController(scope);
  const { labelContent, containerNumbers } = controller;
  const hasTwoColumns = usePaneCount() > 1;
  const photoStrip = <PhotoStrip parentType="record" parentId={record.id} />;

  return (
    <Screen
      title={getSampleName(record)}
      subtitle={joinDetails(location.locId, labelContent.depthRange)}
      onBack={navigateBack}
      headerActions={
        <>
          <IconButton
            label="Take photo"
            icon={Camera}
            onPress={() => openCamera("record", record.id)}
          />
          <IconButton label="Edit sample" icon={Pencil} onPress={controller.editSample} />
        </>
      }
    >
      <ScrollBody>
        <Columns
          start={
            <>
              <View className="gap-2">
                <LabelPreview content={labelContent} />
                {duplicateSampleId !== null && (
                  <DuplicateBarcodeNotice sampleId={duplicateSampleId} />
                )}
                <LabelNotice
                  sample={record}
                  content={labelContent}
                  onEdit={controller.editSample}
                  onReprint={() => controller.printLabels(containerNumbers)}
                />
              </View>
              {hasTwoColumns && photoStrip}
            </>
          }
          end={
            <>
              <SampleFields scope={scope} />
              {!hasTwoColumns && photoStrip}
              <HistoryRow scope={scope} />
            </>
          }
        />
      </ScrollBody>
      <ActionBar>
        <Button
          label="Scan to find"
          icon={ScanBarcode}
          variant="soft"
          onPress={() => router.push(`/projects/${project.id}/scan`)}
          className="flex-1 px-2"
        />
        <Button
          label="Print label"
          icon={Printer}
          onPress={controller.requestPrint}
          className="flex-1 px-2"
        />
      </ActionBar>
      {controller.isChoosingContainers && (
        <ContainerSheet
          containerNumbers={containerNumbers}
          onPrint={controller.printLabels}
          onClose={controller.cancelPrint}
        />
      )}
    </Screen>
  );
}

function DuplicateBarcodeNotice({ sampleId }: { readonly sampleId: string }): ReactElement {
  return (
    <Notice
      tone="critical"
      message="Another sample has this barcode. Change the ref of one, then print its label again."
      actions={[
        { label: "Open the other sample", onPress: () => router.replace(`/samples/${sampleId}`) },
      ]}
    />
  );
}

function SampleFields({ scope: { table, record } }: ScopeProps): ReactElement {
  const { general, dispatch } = groupSampleDetails(table, record, useSettings().depthUnit);
  return (
    <>
      <DetailGroup title="Sent to the laboratory" details={dispatch} />
      <DetailGroup title="Details" details={general} />
    </>
  );
}

function HistoryRow({ scope: { record } }: ScopeProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon={History}
        title="History"
        subtitle="Who changed what"
        trailing={record.syncState === "local" && <Badge {...PENDING_BADGE} />}
        hasChevron
        onPress={() =>
          router.push({ pathname: "/history", params: { rowType: "record", rowId: record.id } })
        }
      />
    </ListGroup>
  );
}
