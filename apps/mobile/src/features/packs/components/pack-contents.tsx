import type { PackDefinition } from "@rockhead/api-client";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import type { ReactElement } from "react";

import { describeProfile, describeRuleCounts } from "../pack-presentation";

interface PackContentsProps {
  readonly title: string;
  readonly pack: PackDefinition;
}

export function PackContents({ title, pack }: PackContentsProps): ReactElement {
  return (
    <ListGroup title={title}>
      {pack.profiles.length === 0 && <ListRow title="Activity profiles" subtitle="None yet" />}
      {pack.profiles.map((profile) => (
        <ListRow key={profile.code} title={profile.name} subtitle={describeProfile(profile)} />
      ))}
      <ListRow title="Rules" subtitle={describeRuleCounts(pack.rules)} />
    </ListGroup>
  );
}
