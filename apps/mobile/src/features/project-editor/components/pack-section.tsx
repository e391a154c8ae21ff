import type { PackSummary, Project } from "@rockhead/api-client";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";

import { RadioGroup } from "../../../components/forms/radio-group";
import type { ValidatedForm } from "../../../components/forms/use-validated-form";
import { describePackStatus, isPackPublished } from "../../../presentation/packs";
import type { ProjectDraft } from "../project-form";
import { StandardPackOffer } from "./standard-pack-offer";

interface PackSectionProps {
  readonly form: ValidatedForm<ProjectDraft>;
  readonly packs: readonly PackSummary[];
  readonly project?: Project;
}

export function PackSection({ form, packs, project }: PackSectionProps): ReactElement {
  if (project) return <PinnedPack project={project} />;

  const selectPack = (packId: string): void => form.updateDraft({ packId });
  const options = packs
    .filter(isPackPublished)
    .map((pack) => ({ value: pack.id, label: pack.name, description: describePackStatus(pack) }));
  return options.length > 0 ? (
    <RadioGroup title="Pack" options={options} value={form.draft.packId} onChange={selectPack} />
  ) : (
    <StandardPackOffer
      usedNames={packs.map(({ name }) => name)}
      error={form.errors.packId}
      onPublished={selectPack}
    />
  );
}

function PinnedPack({ project }: { readonly project: Project }): ReactElement {
  const { packName, packVersion, latestPackVersion } = project;
  return (
    <ListGroup title="Pack">
      <ListRow
        icon={Layers}
        title={`${packName} v${packVersion}`}
        subtitle={
          latestPackVersion > packVersion
            ? `Anyone on the project can accept v${latestPackVersion} on Sync`
            : "New versions are offered on Sync"
        }
      />
    </ListGroup>
  );
}
