import type { ActivityProfile, TableDef } from "@rockhead/api-client";
import { formatCount } from "@rockhead/domain/numbers";
import { addTable, createTable, listAvailableTables } from "@rockhead/domain/pack-edits";
import { Button } from "@rockhead/ui/button";
import { Icon } from "@rockhead/ui/icon";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { TextField } from "@rockhead/ui/text-field";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";

import { isSameText, matchesSearch } from "../../../../presentation/text-checks";
import { useServices } from "../../../../services/app-context";
import { usePackEditor } from "../editor-context";

interface AddTableSheetProps {
  readonly profile: ActivityProfile;
  readonly onClose: () => void;
}

interface TablePickerProps {
  readonly profile: ActivityProfile;
  readonly availableTables: readonly TableDef[];
  readonly onSelect: (table: TableDef) => void;
  readonly onCreate: (label: string) => void;
}

export function AddTableSheet({ profile, onClose }: AddTableSheetProps): ReactElement {
  const editor = usePackEditor();
  const { generateId } = useServices();

  function appendTable(table: TableDef): void {
    onClose();
    editor.editPack((pack) => addTable(pack, profile.code, table, generateId));
    editor.setSelection({ profileCode: profile.code, tableKey: table.key });
  }

  return (
    <Sheet title={`New table in ${profile.name}`} onClose={onClose}>
      <TablePicker
        profile={profile}
        availableTables={listAvailableTables(editor, profile)}
        onSelect={appendTable}
        onCreate={(label) => appendTable(createTable(label, editor))}
      />
    </Sheet>
  );
}

/** A name that a ready-made table has is not offered as new, since only that table has its features. */
function TablePicker({
  profile,
  availableTables,
  onSelect,
  onCreate,
}: TablePickerProps): ReactElement {
  const [text, setText] = useState("");
  const label = text.trim();
  const hasLabel = (table: TableDef): boolean => isSameText(table.label, label);
  const isInProfile = profile.tables.some(hasLabel);
  const matches = availableTables.filter((table) => matchesSearch(table.label, label));

  return (
    <SheetBody>
      <TextField
        label="Find a table, or name your own"
        value={text}
        error={isInProfile ? "This profile already has that table." : undefined}
        onChangeText={setText}
      />
      {label !== "" && !isInProfile && !matches.some(hasLabel) && (
        <Button label={`Create “${label}”`} icon={Plus} onPress={() => onCreate(label)} />
      )}
      {matches.length > 0 && (
        <ListGroup title="Ready-made tables">
          {matches.map((table) => (
            <ListRow
              key={table.key}
              title={table.label}
              subtitle={formatCount(table.fields.length, "field")}
              trailing={<Icon glyph={Plus} color="primary" />}
              onPress={() => onSelect(table)}
            />
          ))}
        </ListGroup>
      )}
    </SheetBody>
  );
}
