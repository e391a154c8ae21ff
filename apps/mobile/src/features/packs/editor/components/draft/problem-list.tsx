import { formatCount } from "@rockhead/domain/numbers";
import type { PackAddress } from "@rockhead/domain/packs";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import OctagonX from "lucide-react-native/icons/octagon-x";
import type { ReactElement } from "react";

import { navigateBack } from "../../../../../services/navigate-back";
import { listDistinctProblems } from "../../../pack-presentation";
import { useOpenEditorRoute, usePackEditor } from "../../editor-context";

/** Each problem opens the editor in which it is corrected. */
export function ProblemList(): ReactElement {
  const { pack, problems } = usePackEditor();
  const openRoute = useOpenEditorRoute();
  const distinctProblems = listDistinctProblems(problems);

  function openAddress({ kind, ...params }: PackAddress): void {
    if (kind !== "pack") openRoute(kind === "profile" ? "profile-settings" : kind, params);
    else if (pack.name.trim() === "") openRoute("settings");
    else navigateBack();
  }

  return (
    <ListGroup title={`Fix ${formatCount(distinctProblems.length, "problem")} first`}>
      {distinctProblems.map(({ address, subject, message }, index) => (
        <ListRow
          key={index}
          icon={OctagonX}
          color="critical"
          title={subject || "No name"}
          subtitle={message}
          onPress={() => openAddress(address)}
        />
      ))}
    </ListGroup>
  );
}
