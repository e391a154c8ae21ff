import type { FieldDef, FieldType } from "@rockhead/api-client";
import {
  buildTypeChanges,
  buildTypeRestoration,
  editTables,
  updateField,
} from "@rockhead/domain/pack-edits";
import {
  type FieldErrors,
  getFieldErrors,
  listPublishedFields,
  type TableScope,
} from "@rockhead/domain/packs";
import { findField } from "@rockhead/domain/tables";

import { usePackEditor } from "./editor-context";

export interface FieldController {
  readonly errors: FieldErrors;
  readonly changeField: (changes: Partial<FieldDef>, undoMessage?: string) => void;
  readonly changeType: (type: FieldType) => void;
  readonly changeUnit: (unit: string | undefined) => void;
  /** Undefined for a field that has never been published. */
  readonly restorePublishedType: (() => void) | undefined;
}

export function useFieldController(scope: TableScope, field: FieldDef): FieldController {
  const { editPack, editTable } = usePackEditor();
  const publishedField = listPublishedFields(field.key, scope).at(-1);

  /** A field has one type and one unit in the whole pack, so these ignore the sharing switch. */
  function changeInEveryProfile(
    getChanges: (variant: FieldDef) => Partial<FieldDef>,
    undoMessage?: string,
  ): void {
    editPack(
      (pack) =>
        editTables(pack, { tableKey: scope.table.key }, (table) =>
          updateField(table, field.key, getChanges(findField(table, field.key) ?? field)),
        ),
      undoMessage,
    );
  }

  return {
    errors: getFieldErrors(field, scope),
    changeField: (changes, undoMessage) =>
      editTable(scope, (table) => updateField(table, field.key, changes), undoMessage),
    changeType(type) {
      if (type !== field.type)
        changeInEveryProfile((variant) => buildTypeChanges(variant, type), "Type changed");
    },
    changeUnit: (unit) => changeInEveryProfile(() => ({ unit })),
    restorePublishedType:
      publishedField &&
      (() => changeInEveryProfile((variant) => buildTypeRestoration(variant, publishedField))),
  };
}
