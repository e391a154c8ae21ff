import {
  fetchPack,
  type PackSummary,
  type PackVersionSummary,
  type Project,
} from "@rockhead/api-client";
import { Columns } from "@rockhead/ui/columns";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import type { Option } from "@rockhead/ui/option-sheet";
import { Screen } from "@rockhead/ui/screen";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { RadioGroup } from "../../components/forms/radio-group";
import { MissingItemScreen } from "../../components/missing-item-screen";
import { QueryBoundary } from "../../components/query-boundary";
import { ScreenLoader } from "../../components/screen-loader";
import { formatDayAndTime } from "../../presentation/dates";
import { joinDetails } from "../../presentation/details";
import { describeProjectCount } from "../../presentation/packs";
import { useOrganization } from "../../queries/organization";
import { useRemoteQuery } from "../../queries/use-remote-query";
import { navigateBack } from "../../services/navigate-back";
import { useToday } from "../../services/use-today";
import { VersionSummary } from "./components/version-summary";

interface PackVersionsProps {
  readonly pack: PackSummary;
  readonly projects: readonly Project[];
}

export function PackVersionsScreen(): ReactElement {
  const { packId } = useLocalSearchParams<{ packId: string }>();
  return (
    <ScreenLoader title="Versions" query={useOrganization()}>
      {({ packs, projects }) => {
        const pack = packs.find(({ id }) => id === packId);
        if (!pack) return <MissingItemScreen itemName="Pack" />;
        return <PackVersions pack={pack} projects={projects} />;
      }}
    </ScreenLoader>
  );
}

function PackVersions({ pack, projects }: PackVersionsProps): ReactElement {
  const today = useToday();
  const [version, setVersion] = useState(pack.versions[0]?.version ?? 1);
  const query = useRemoteQuery(["packVersion", pack.id, version], async (api) => ({
    pack: await fetchPack(api, pack.id, version),
    previousPack: version > 1 ? await fetchPack(api, pack.id, version - 1) : undefined,
  }));
  const pinnedProjects = projects.filter(
    ({ packId, packVersion }) => packId === pack.id && packVersion === version,
  );

  return (
    <Screen title="Versions" subtitle={pack.name} onBack={navigateBack}>
      <ScrollBody>
        <Columns
          start={
            <RadioGroup
              title="Newest first"
              options={pack.versions.map((summary) => toVersionOption(summary, today))}
              value={String(version)}
              onChange={(value) => setVersion(Number(value))}
            />
          }
          end={
            <>
              <QueryBoundary query={query}>
                {(packs) => <VersionSummary version={version} {...packs} />}
              </QueryBoundary>
              {pinnedProjects.length > 0 && (
                <ListGroup title={`Projects on v${version}`}>
                  {pinnedProjects.map(({ id, name, code }) => (
                    <ListRow key={id} title={name} subtitle={code} />
                  ))}
                </ListGroup>
              )}
            </>
          }
        />
      </ScrollBody>
    </Screen>
  );
}

function toVersionOption(
  { version, publishedAt, projectCount }: PackVersionSummary,
  today: Date,
): Option {
  return {
    value: String(version),
    label: `Version ${version}`,
    description: publishedAt
      ? joinDetails(formatDayAndTime(publishedAt, today), describeProjectCount(projectCount))
      : "Draft, not published yet",
  };
}
