import { Columns } from "@rockhead/ui/columns";
import { Screen } from "@rockhead/ui/screen";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { router } from "expo-router";
import Layers from "lucide-react-native/icons/layers";
import Plus from "lucide-react-native/icons/plus";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";

import { ConnectionRequiredNotice } from "../../components/connection-required-notice";
import { QueryBoundary } from "../../components/query-boundary";
import { type Organization, useOrganization } from "../../queries/organization";
import { useSession } from "../../services/session-context";
import { listSetupSteps, summarizeCrew, summarizePacks } from "./admin-presentation";
import { AreaCard } from "./components/area-card";
import { ProjectSummary } from "./components/project-summary";
import { SetupSteps } from "./components/setup-steps";

export function AdminScreen(): ReactElement {
  const { user } = useSession();
  const query = useOrganization();
  return (
    <Screen title="Admin" subtitle={user.orgName}>
      <QueryBoundary query={query}>
        {(organization) => <AdminOverview organization={organization} />}
      </QueryBoundary>
    </Screen>
  );
}

function AdminOverview({ organization }: { readonly organization: Organization }): ReactElement {
  const steps = listSetupSteps(organization);
  const isSetUp = steps.every((step) => step.isComplete);
  const areaCards = <AreaCards organization={organization} />;
  return (
    <ScrollBody>
      <ConnectionRequiredNotice />
      <Columns
        start={isSetUp ? areaCards : <SetupSteps steps={steps} />}
        end={
          <>
            {!isSetUp && areaCards}
            {organization.projects.length > 0 && (
              <ProjectSummary projects={organization.projects} />
            )}
          </>
        }
      />
    </ScrollBody>
  );
}

function AreaCards({ organization }: { readonly organization: Organization }): ReactElement {
  return (
    <>
      <AreaCard
        icon={Layers}
        title="Packs"
        summary={summarizePacks(organization)}
        description="The tables, fields and checks that crews log with, shared by any number of projects."
        onPress={() => router.push("/packs")}
        action={{ label: "New pack", icon: Plus, onPress: () => router.push("/packs/new") }}
      />
      <AreaCard
        icon={Users}
        title="Crew"
        summary={summarizeCrew(organization)}
        description="Who can sign in, their roles and their projects."
        onPress={() => router.push("/crew")}
        action={{ label: "Invite", icon: UserPlus, onPress: () => router.push("/crew/invite") }}
      />
    </>
  );
}
