import type { PrintJob } from "@rockhead/client-core/printing";
import { buildLabelContent, type LabelContent } from "@rockhead/domain/labels";
import { assignBarcode } from "@rockhead/domain/records";
import type { DepthUnit } from "@rockhead/domain/units";
import { buildTestLabelContent } from "@rockhead/formats/zpl";
import { ListTitle } from "@rockhead/ui/list-group";
import type { ReactElement } from "react";
import { View } from "react-native";

import { LabelPreview } from "../../../components/label-preview";
import { useSettings } from "../../../services/app-context";

/** The label of `job`, or the test label if the queue is empty. */
export function NextLabel({ job }: { readonly job: PrintJob | undefined }): ReactElement {
  const { depthUnit, labelSize } = useSettings();
  return (
    <View className="gap-2">
      <ListTitle title={job ? "Next label" : "What a test label shows"} />
      <LabelPreview
        content={job ? buildJobContent(job, depthUnit) : buildTestLabelContent(labelSize)}
      />
    </View>
  );
}

function buildJobContent(job: PrintJob, depthUnit: DepthUnit): LabelContent {
  const sample = assignBarcode(job.sample, job.project.code, job.location.locId);
  return buildLabelContent({ ...job, sample }, depthUnit);
}
