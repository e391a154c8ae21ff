import { formatCount } from "@rockhead/domain/numbers";
import { Columns } from "@rockhead/ui/columns";
import { Notice } from "@rockhead/ui/notice";
import { Text } from "@rockhead/ui/text";
import type { ReactElement } from "react";

import { FlagGroup } from "../../../components/flag-group";
import { PagedGroup } from "../../../components/paged-group";
import { StatGrid } from "../../../components/stat-grid";
import { describeError } from "../../../presentation/error-messages";
import { describeChanges, describeEmptyPlan, listRowTotals } from "../import-presentation";
import type { FilePlan } from "../plan-import";
import type { ImportController, ImportRequest } from "../use-import-controller";
import { DifferenceList } from "./difference-list";
import { GroupList } from "./group-list";
import { HeadingList } from "./heading-list";
import { ImportChoices } from "./import-choices";
import { LocationList } from "./location-list";

interface PlanPreviewProps {
  readonly plan: FilePlan;
  readonly request: ImportRequest;
  readonly controller: ImportController;
}

export function PlanPreview({ plan, request, controller }: PlanPreviewProps): ReactElement {
  const { isSaved } = controller;
  const csvGroup = plan.format === "csv" ? plan.groups[0] : undefined;
  return (
    <Columns
      start={
        <>
          <PlanNotice plan={plan} controller={controller} />
          {!isSaved && (
            <ImportChoices plan={plan} request={request} onChange={controller.previewImport} />
          )}
          <DifferenceList differences={plan.differences} policy={request.differencePolicy} />
          <StatGrid stats={listRowTotals(plan, isSaved)} />
          {plan.flags.length > 0 && (
            <Notice
              tone="warning"
              message={`${formatCount(plan.flags.length, "flag")} to check. Flags don’t stop the import.`}
            />
          )}
          <PagedGroup
            title="Skipped rows"
            footnote="You can import the file again once they’re corrected."
            items={plan.skippedRows}
            renderRow={({ message }) => <Text className="px-4 py-3">{message}</Text>}
          />
        </>
      }
      end={
        <>
          {csvGroup ? (
            <HeadingList group={csvGroup} isSaved={isSaved} />
          ) : (
            <GroupList groups={plan.groups} isSaved={isSaved} />
          )}
          <FlagGroup title="Flags" flags={plan.flags} isPreview={!isSaved} />
          <LocationList changes={plan.changes} />
        </>
      }
    />
  );
}

function PlanNotice({ plan, controller }: Omit<PlanPreviewProps, "request">): ReactElement {
  if (controller.saveError) {
    return (
      <Notice
        tone="critical"
        message={`Nothing was imported. ${describeError(controller.saveError)}`}
      />
    );
  }
  if (controller.isSaved)
    return <Notice tone="success" message={`Imported ${describeChanges(plan)}.`} />;
  if (plan.changes.length === 0) return <Notice tone="neutral" message={describeEmptyPlan(plan)} />;
  return <Notice message={`Ready to import ${describeChanges(plan)}. Nothing is saved yet.`} />;
}
