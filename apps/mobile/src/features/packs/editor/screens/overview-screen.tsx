import { ActionBar } from "@rockhead/ui/action-bar";
import { Badge } from "@rockhead/ui/badge";
import { Button } from "@rockhead/ui/button";
import { EmptyState } from "@rockhead/ui/empty-state";
import { Notice } from "@rockhead/ui/notice";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { Screen } from "@rockhead/ui/screen";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import Eye from "lucide-react-native/icons/eye";
import History from "lucide-react-native/icons/history";
import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";
import { View } from "react-native";

import { formatDayAndTime } from "../../../../presentation/dates";
import { navigateBack } from "../../../../services/navigate-back";
import { useToday } from "../../../../services/use-today";
import { getNextVersion } from "../../pack-draft";
import { describeDraft, listDistinctProblems } from "../../pack-presentation";
import { getProblemCountBadge } from "../components/badges";
import { DraftActionBar } from "../components/draft/draft-action-bar";
import { PackDraftNotices } from "../components/draft/pack-draft-notices";
import { RevertButton } from "../components/draft/revert-button";
import { PackOutline } from "../components/pack-outline";
import { PreviewPane } from "../components/preview-pane";
import { ProfilePane } from "../components/profile-pane";
import {
  useOpenEditorRoute,
  usePackEditor,
  useSelectedProfile,
  useSelectedTableScope,
} from "../editor-context";

const FIRST_PROFILE_MESSAGE =
  "Add a profile for each way you make a hole, such as cable percussion. It holds the crew’s tables.";

export function OverviewScreen(): ReactElement {
  const { pack, draft, problems, changeCount, restoredAt } = usePackEditor();
  const today = useToday();
  const isPhone = usePaneCount() === 1;

  return (
    <Screen
      title={pack.name.trim() || "Pack"}
      subtitle={describeDraft(getNextVersion(draft), changeCount)}
      onBack={navigateBack}
      headerActions={
        <View className="flex-row items-center gap-3 pr-2">
          {(!isPhone || problems.length > 0) && (
            <Badge {...getProblemCountBadge(listDistinctProblems(problems).length)} />
          )}
          {!isPhone && <DraftActionBar size="compact" />}
        </View>
      }
    >
      <View className="flex-1 flex-row">
        <View className={isPhone ? "flex-1" : "w-80"}>
          <ScrollBody className={isPhone ? undefined : "pr-0"}>
            <PackDraftNotices />
            {restoredAt !== null && (
              <Notice
                icon={History}
                message={`Restored your unsaved changes (${formatDayAndTime(restoredAt, today)}).`}
              />
            )}
            {isPhone && pack.profiles.length === 0 && <Notice message={FIRST_PROFILE_MESSAGE} />}
            <PackOutline />
            <RevertButton />
          </ScrollBody>
        </View>
        {!isPhone && <TabletPanes />}
      </View>
      {isPhone && (
        <ActionBar>
          <DraftActionBar size="regular" />
        </ActionBar>
      )}
    </Screen>
  );
}

function TabletPanes(): ReactElement {
  const openRoute = useOpenEditorRoute();
  const profile = useSelectedProfile();
  const scope = useSelectedTableScope();
  const hasPreviewPane = usePaneCount() === 3;

  if (!profile)
    return <EmptyState icon={Layers} title="No profiles yet" message={FIRST_PROFILE_MESSAGE} />;
  return (
    <>
      <View className="flex-1">
        <ProfilePane profile={profile} />
        {scope && !hasPreviewPane && (
          <Button
            label="Try the form"
            icon={Eye}
            variant="outline"
            onPress={() => openRoute("profile")}
            className="mx-4 mt-2 mb-safe-offset-4"
          />
        )}
      </View>
      {scope && hasPreviewPane && <PreviewPane table={scope.table} />}
    </>
  );
}
