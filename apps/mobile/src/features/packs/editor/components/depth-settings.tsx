import type { TableDef } from "@rockhead/api-client";
import { applyChanges } from "@rockhead/domain/pack-edits";
import { getOrderedFields } from "@rockhead/domain/tables";
import { isOverlapForbidden } from "@rockhead/domain/validation";
import { CheckableRow } from "@rockhead/ui/checkable-row";
import { ChoiceField } from "@rockhead/ui/choice-field";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import type { ReactElement } from "react";

import { PackProblemNotice } from "./draft/pack-problem-notice";

const OVERLAP_WORDING = {
  title: "No overlaps",
  subtitle: "Records can’t share a depth range",
};

interface DepthSettingsProps {
  readonly table: TableDef;
  readonly error: string | undefined;
  readonly onChange: (changes: Partial<TableDef>) => void;
}

export function DepthSettings({ table, error, onChange }: DepthSettingsProps): ReactElement {
  const { depthKeys } = table;
  const lengthFields = getOrderedFields(table).filter(
    ({ type, unit }) => type === "number" && unit === "m",
  );
  const options = [
    { value: "", label: "None" },
    ...lengthFields.map(({ key, label }) => ({ value: key, label })),
  ];

  return (
    <>
      <ChoiceField
        label="Field that holds the top depth"
        options={options}
        value={depthKeys?.top ?? ""}
        onChange={(top) => onChange({ depthKeys: top ? { ...depthKeys, top } : undefined })}
      />
      {depthKeys && (
        <ChoiceField
          label="Field that holds the base depth"
          options={options}
          value={depthKeys.base ?? ""}
          onChange={(base) =>
            onChange({ depthKeys: applyChanges(depthKeys, { base: base || undefined }) })
          }
        />
      )}
      <PackProblemNotice message={error} />
      <ListGroup>
        {isOverlapForbidden({ key: table.key }) ? (
          <ListRow {...OVERLAP_WORDING} value="Always" />
        ) : (
          <CheckableRow
            role="switch"
            {...OVERLAP_WORDING}
            isChecked={isOverlapForbidden(table)}
            onChange={(isChecked) => onChange({ forbidsOverlap: isChecked || undefined })}
          />
        )}
      </ListGroup>
    </>
  );
}
