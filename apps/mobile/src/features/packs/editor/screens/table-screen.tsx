import type { TableDef } from "@rockhead/api-client";
import { applyChanges, removeTable } from "@rockhead/domain/pack-edits";
import { getTableErrors, type TableScope } from "@rockhead/domain/packs";
import { getRecordNoun } from "@rockhead/domain/tables";
import { TextField } from "@rockhead/ui/text-field";
import type { ReactElement } from "react";

import { MissingItemScreen } from "../../../../components/missing-item-screen";
import { joinDetails } from "../../../../presentation/details";
import { AgsNameField } from "../components/ags-name-field";
import { DepthSettings } from "../components/depth-settings";
import { PackProblemNotice } from "../components/draft/pack-problem-notice";
import { EditorFormPage } from "../components/editor-page";
import { FieldList } from "../components/field/field-list";
import { LinkedRecordList } from "../components/linked-record-list";
import { RemoveButton } from "../components/remove-button";
import { SharingSwitch } from "../components/sharing-switch";
import { toTableParams, usePackEditor, useRouteTableScope } from "../editor-context";

export function TableScreen(): ReactElement {
  const scope = useRouteTableScope();
  return scope ? <TableEditor scope={scope} /> : <MissingItemScreen itemName="Table" />;
}

function TableEditor({ scope }: { readonly scope: TableScope }): ReactElement {
  const { profile, table } = scope;
  const { editPack, editTable } = usePackEditor();
  const errors = getTableErrors(table);
  const changeTable = (changes: Partial<TableDef>): void =>
    editTable(scope, (current) => applyChanges(current, changes));

  return (
    <EditorFormPage
      title="Table settings"
      subtitle={joinDetails(table.label, profile.name)}
      preview={toTableParams(scope)}
      start={
        <>
          <SharingSwitch scope={scope} />
          <PackProblemNotice message={errors.fields} />
          {errors.fields !== undefined && <FieldList scope={scope} />}
          <TextField
            label="Table name"
            value={table.label}
            error={errors.label}
            onChangeText={(label) => changeTable({ label })}
          />
          <TextField
            label="Name of one record"
            hint={`The crew’s button reads “Add ${getRecordNoun(table)}”.`}
            value={table.singularLabel ?? ""}
            onChangeText={(text) => changeTable({ singularLabel: text || undefined })}
          />
          <DepthSettings table={table} error={errors.depthKeys} onChange={changeTable} />
        </>
      }
      end={
        <>
          <AgsNameField
            label="AGS group"
            hint="Where its records go in an AGS file, such as SAMP."
            value={table.agsGroup}
            error={errors.agsGroup}
            onChange={(agsGroup) => changeTable({ agsGroup })}
          />
          <LinkedRecordList scope={scope} />
          <RemoveButton
            label={`Remove table from ${profile.code}`}
            onRemove={() =>
              editPack(
                (pack) => removeTable(pack, profile.code, table.key),
                `${table.label} removed`,
              )
            }
          />
        </>
      }
    />
  );
}
