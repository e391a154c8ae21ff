import { formatCount } from "@rockhead/domain/numbers";
import { createLinkedRecordTemplate } from "@rockhead/domain/pack-edits";
import { checkLinkedRecordTemplate, type TableScope } from "@rockhead/domain/packs";
import { findTable } from "@rockhead/domain/tables";
import { Badge } from "@rockhead/ui/badge";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { OptionSheet } from "@rockhead/ui/option-sheet";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";

import { joinDetails } from "../../../../presentation/details";
import { toTableParams, useOpenEditorRoute, usePackEditor } from "../editor-context";
import { PROBLEM_BADGE } from "./badges";

export function LinkedRecordList({ scope }: { readonly scope: TableScope }): ReactElement {
  const { pack, profile, table } = scope;
  const { editTable } = usePackEditor();
  const openRoute = useOpenEditorRoute();
  const [isAdding, setIsAdding] = useState(false);
  const templates = table.linkedRecordTemplates ?? [];
  const targetOptions = profile.tables
    .filter(({ key }) => key !== table.key)
    .map(({ key, label }) => ({ value: key, label }));

  function openTemplate(index: number): void {
    openRoute("linked-record", { ...toTableParams(scope), templateIndex: String(index) });
  }

  function addTemplate(targetKey: string): void {
    const target = findTable(pack, profile.code, targetKey);
    if (!target) return;
    const linkedRecordTemplates = [...templates, createLinkedRecordTemplate(table, target)];
    editTable(scope, (current) => ({ ...current, linkedRecordTemplates }));
    openTemplate(templates.length);
  }

  return (
    <>
      <ListGroup
        title="Linked records"
        footnote="After a save, the crew is offered a record in another table, as an SPT offers its sample."
      >
        {templates.map((template, index) => (
          <ListRow
            key={index}
            title={findTable(pack, profile.code, template.tableKey)?.label ?? "Removed table"}
            subtitle={joinDetails(
              `Fills in ${formatCount(Object.keys(template.values).length, "field")}`,
              template.offeredWhen && `when ${template.offeredWhen}`,
            )}
            trailing={
              checkLinkedRecordTemplate(template, scope).some(Boolean) && (
                <Badge {...PROBLEM_BADGE} />
              )
            }
            hasChevron
            onPress={() => openTemplate(index)}
          />
        ))}
        {targetOptions.length > 0 && (
          <ListRow
            icon={Plus}
            title="Add linked record"
            color="primary"
            hasChevron={false}
            onPress={() => setIsAdding(true)}
          />
        )}
      </ListGroup>
      {isAdding && (
        <OptionSheet
          title="Offer a record in"
          options={targetOptions}
          selectedValue={null}
          onSelect={addTemplate}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
