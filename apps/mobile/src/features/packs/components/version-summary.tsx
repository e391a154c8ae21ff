import type { PackDefinition } from "@rockhead/api-client";
import { listPackChanges } from "@rockhead/domain/packs";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import type { ReactElement } from "react";

import { PackChangeList } from "../../../components/pack-change-list";
import { PackContents } from "./pack-contents";

interface VersionSummaryProps {
  readonly version: number;
  readonly pack: PackDefinition;
  /** Undefined for version 1. */
  readonly previousPack: PackDefinition | undefined;
}

export function VersionSummary({ version, pack, previousPack }: VersionSummaryProps): ReactElement {
  if (!previousPack) return <PackContents title={`What’s in v${version}`} pack={pack} />;

  const title = `Changes in v${version}`;
  const changes = listPackChanges(previousPack, pack);
  return changes.length > 0 ? (
    <PackChangeList title={title} changes={changes} />
  ) : (
    <ListGroup title={title}>
      <ListRow title="None" subtitle={`The same as v${version - 1}`} />
    </ListGroup>
  );
}
