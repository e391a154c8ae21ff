import type { DifferencePolicy } from "@rockhead/formats/import-plan";
import type { Option } from "@rockhead/ui/option-sheet";
import type { ReactElement } from "react";

import { RadioGroup } from "../../../components/forms/radio-group";
import type { CsvPositionSource, FilePlan } from "../plan-import";
import type { ImportRequest } from "../use-import-controller";

const POSITION_OPTIONS: readonly Option<CsvPositionSource>[] = [
  { value: "planned", label: "Planned", description: "Keeps positions fixed on site" },
  { value: "survey", label: "Surveyed", description: "Replaces positions and levels" },
];
const POLICY_OPTIONS: readonly Option<DifferencePolicy>[] = [
  { value: "keepProject", label: "Keep the project’s", description: "Only adds what’s missing" },
  { value: "useFile", label: "Use the file’s", description: "Replaced values stay in History" },
];

interface ImportChoicesProps {
  readonly plan: FilePlan;
  readonly request: ImportRequest;
  readonly onChange: (request: ImportRequest) => void;
}

export function ImportChoices({ plan, request, onChange }: ImportChoicesProps): ReactElement {
  function choosePositionSource(positionSource: CsvPositionSource): void {
    // The purpose of a survey is to correct what the project has.
    const differencePolicy = positionSource === "survey" ? "useFile" : "keepProject";
    onChange({ ...request, positionSource, differencePolicy });
  }

  return (
    <>
      {plan.format === "csv" && (
        <RadioGroup
          title="These positions are"
          options={POSITION_OPTIONS}
          value={request.positionSource}
          onChange={choosePositionSource}
        />
      )}
      {plan.differences.length > 0 && (
        <RadioGroup
          title="Where the values differ"
          options={POLICY_OPTIONS}
          value={request.differencePolicy}
          onChange={(differencePolicy) => onChange({ ...request, differencePolicy })}
        />
      )}
    </>
  );
}
