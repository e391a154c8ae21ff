import { formatCount } from "@rockhead/domain/numbers";
import { Button } from "@rockhead/ui/button";
import { IconButton } from "@rockhead/ui/icon-button";
import { Screen } from "@rockhead/ui/screen";
import { SearchField } from "@rockhead/ui/search-field";
import { router, useLocalSearchParams } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { View } from "react-native";

import { FilterChips } from "../../components/filter-chips";
import { OrphanedDraftNotices } from "../../components/record-form/orphaned-draft-notices";
import { ScreenLoader } from "../../components/screen-loader";
import { joinDetails } from "../../presentation/details";
import { type ProjectScope, readProjectScope } from "../../queries/scopes";
import { useLocalQuery } from "../../queries/use-local-query";
import { LocationDraftNotices } from "./components/location-draft-notices";
import { LocationList } from "./components/location-list";
import { ProjectDownload } from "./components/project-download";
import { ProjectMenu } from "./components/project-menu";
import { ProjectShortcuts } from "./components/project-shortcuts";
import { useLocationListController } from "./use-location-list-controller";

export function ProjectHomeScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useLocalQuery(["projectHome", projectId], async (store) => {
    const project = await store.projects.findProject(projectId);
    return project && !project.isHidden
      ? { project, scope: await readProjectScope(store, projectId) }
      : null;
  });

  return (
    <ScreenLoader title="Project" query={query}>
      {({ project, scope }) =>
        scope && project.isDownloaded ? (
          <ProjectHome scope={scope} />
        ) : (
          <ProjectDownload project={project} />
        )
      }
    </ScreenLoader>
  );
}

function ProjectHome({ scope }: { readonly scope: ProjectScope }): ReactElement {
  const { project } = scope;
  const controller = useLocationListController(scope);
  const { searchText } = controller.filters;
  const isSearching = searchText !== undefined;

  return (
    <Screen
      title={project.name}
      subtitle={joinDetails(project.code, formatCount(project.locationCount, "location"))}
      onBack={() => router.dismissTo("/")}
      headerActions={
        <>
          <IconButton
            label={isSearching ? "Close search" : "Search"}
            icon={isSearching ? SearchX : Search}
            onPress={controller.toggleSearch}
          />
          <ProjectMenu project={project} />
        </>
      }
    >
      <View className="gap-2 px-4 pb-1">
        <OrphanedDraftNotices projectId={project.id} />
        <LocationDraftNotices projectId={project.id} />
        {isSearching ? (
          <SearchField
            label="Search by ID"
            value={searchText}
            onChangeText={(text) => controller.updateFilters({ searchText: text })}
            autoFocus
          />
        ) : (
          <ProjectShortcuts project={project} />
        )}
        {project.locationCount > 0 && (
          <FilterChips
            menus={controller.filterMenus}
            values={controller.filters}
            onChange={(key, value) => controller.updateFilters({ [key]: value })}
          />
        )}
      </View>
      <LocationList scope={scope} controller={controller} />
      <Button
        label="Add location"
        icon={Plus}
        onPress={() => router.push(`/projects/${project.id}/new-location`)}
        className="absolute right-safe-offset-4 bottom-4 px-5 shadow-lg"
      />
    </Screen>
  );
}
