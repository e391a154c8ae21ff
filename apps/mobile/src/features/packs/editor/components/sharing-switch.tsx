import type { TableScope } from "@rockhead/domain/packs";
import { CheckableRow } from "@rockhead/ui/checkable-row";
import { ListGroup } from "@rockhead/ui/list-group";
import type { ReactElement } from "react";

import { listProfileCodesWithTable } from "../../pack-presentation";
import { usePackEditor } from "../editor-context";

export function SharingSwitch({
  scope: { pack, profile, table },
}: {
  readonly scope: TableScope;
}): ReactElement | null {
  const { isTableShared, setTableShared } = usePackEditor();
  const profileCodes = listProfileCodesWithTable(pack, table.key);
  const isShared = isTableShared(table.key);
  if (profileCodes.length < 2) return null;
  return (
    <ListGroup>
      <CheckableRow
        role="switch"
        title="Edit in every profile"
        subtitle={`Changes apply to ${isShared ? profileCodes.join(", ") : `${profile.code} only`}`}
        isChecked={isShared}
        onChange={(isChecked) => setTableShared(table.key, isChecked)}
      />
    </ListGroup>
  );
}
