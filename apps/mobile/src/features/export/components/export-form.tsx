import { formatCount } from "@rockhead/domain/numbers";
import { CheckableRow } from "@rockhead/ui/checkable-row";
import { Columns } from "@rockhead/ui/columns";
import { ListGroup } from "@rockhead/ui/list-group";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import type { ReactElement } from "react";

import { CheckboxGroup } from "../../../components/forms/checkbox-group";
import { RadioGroup } from "../../../components/forms/radio-group";
import { joinDetails } from "../../../presentation/details";
import { getActivityName, LOCATION_STATUS_BADGES } from "../../../presentation/locations";
import { describeChosenLocations, FORMAT_OPTIONS } from "../export-presentation";
import type { ExportScope } from "../export-scope";
import type { ExportController } from "../use-export-controller";
import { FileSummary } from "./file-summary";
import { RemotePhotoNotice } from "./remote-photo-notice";

interface ExportFormProps {
  readonly scope: ExportScope;
  readonly controller: ExportController;
}

export function ExportForm({
  scope,
  controller: { choice, updateChoice },
}: ExportFormProps): ReactElement {
  const isTablet = usePaneCount() > 1;
  const chosenIds = new Set(choice.locationIds);
  const locations = scope.locations.filter(({ id }) => choice.isWholeProject || chosenIds.has(id));
  const locationOptions = scope.locations.map(({ id, locId, activityCode, status }) => ({
    value: id,
    label: locId,
    description: joinDetails(
      getActivityName(scope.pack, activityCode),
      LOCATION_STATUS_BADGES[status].label,
    ),
  }));
  return (
    <ScrollBody>
      <Columns
        start={
          <>
            <RadioGroup
              title="Format"
              options={FORMAT_OPTIONS}
              value={choice.extension}
              onChange={(extension) => updateChoice({ extension })}
            />
            {choice.extension === "zip" && (
              <RemotePhotoNotice projectId={scope.project.id} choice={choice} />
            )}
            {isTablet && (
              <FileSummary
                project={scope.project}
                extension={choice.extension}
                locations={locations}
              />
            )}
          </>
        }
        end={
          <>
            <ListGroup title="Include">
              <CheckableRow
                role="switch"
                title="Whole project"
                subtitle={
                  choice.isWholeProject
                    ? formatCount(scope.locations.length, "location")
                    : describeChosenLocations(locations)
                }
                isChecked={choice.isWholeProject}
                onChange={(isWholeProject) => updateChoice({ isWholeProject })}
              />
            </ListGroup>
            <CheckboxGroup
              title="Locations"
              emptyMessage="This project has no locations."
              options={locationOptions}
              values={locations.map(({ id }) => id)}
              onChange={(locationIds) => updateChoice({ isWholeProject: false, locationIds })}
            />
          </>
        }
      />
    </ScrollBody>
  );
}
