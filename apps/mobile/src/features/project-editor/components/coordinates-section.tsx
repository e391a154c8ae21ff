import type { Project } from "@rockhead/api-client";
import { NATIONAL_GRIDS } from "@rockhead/domain/coordinates";
import { ChoiceField } from "@rockhead/ui/choice-field";
import { Notice } from "@rockhead/ui/notice";
import type { Option } from "@rockhead/ui/option-sheet";
import type { ReactElement } from "react";

import { RadioGroup } from "../../../components/forms/radio-group";
import type { ValidatedForm } from "../../../components/forms/use-validated-form";
import {
  type CoordinateKind,
  hasProjectData,
  isCoordinateSystemChanged,
  type ProjectDraft,
} from "../project-form";

const KIND_OPTIONS: readonly Option<CoordinateKind>[] = [
  { value: "nationalGrid", label: "National grid", description: "Eastings and northings from GPS" },
  { value: "latlong", label: "Latitude and longitude", description: "Degrees, as GPS gives them" },
  { value: "localGrid", label: "Local grid", description: "The site’s own grid, typed in" },
];
const GRID_OPTIONS = NATIONAL_GRIDS.map(({ epsgCode, name }) => ({
  value: String(epsgCode),
  label: name,
  description: `EPSG ${epsgCode}`,
}));

interface CoordinatesSectionProps {
  readonly form: ValidatedForm<ProjectDraft>;
  readonly project?: Project;
}

export function CoordinatesSection({ form, project }: CoordinatesSectionProps): ReactElement {
  const { draft, updateDraft } = form;
  return (
    <>
      <RadioGroup
        title="Coordinates"
        options={KIND_OPTIONS}
        value={draft.coordinateKind}
        onChange={(coordinateKind) => updateDraft({ coordinateKind })}
      />
      {draft.coordinateKind === "nationalGrid" && (
        <ChoiceField
          label="Grid"
          options={GRID_OPTIONS}
          value={String(draft.epsgCode)}
          onChange={(value) => updateDraft({ epsgCode: Number(value) })}
        />
      )}
      {project && hasProjectData(project) && isCoordinateSystemChanged(draft, project) && (
        <Notice
          tone="warning"
          message="Positions already recorded keep their numbers and aren’t converted. Check them after saving."
        />
      )}
    </>
  );
}
