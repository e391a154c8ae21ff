import { listLocationOutlines, type LocationOutline } from "@rockhead/client-core/locations";
import { EmptyState } from "@rockhead/ui/empty-state";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { Screen } from "@rockhead/ui/screen";
import { router, Stack, useLocalSearchParams } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { ScreenLoader } from "../../components/screen-loader";
import { joinDetails } from "../../presentation/details";
import { type ProjectScope, readProjectScope } from "../../queries/scopes";
import { useLocalQuery } from "../../queries/use-local-query";
import { navigateBack } from "../../services/navigate-back";
import { MapList } from "./components/map-list";
import { MapView, type MapViewHandle } from "./components/map-view";
import { SelectionActions } from "./components/selection-actions";
import { buildMapModel, type MapModel } from "./map-model";
import { describeCoverage } from "./map-presentation";
import { useUserPosition } from "./use-user-position";

interface MapScope extends ProjectScope {
  readonly locations: readonly LocationOutline[];
}

export function MapScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useLocalQuery(["map", projectId], async (store): Promise<MapScope | null> => {
    const scope = await readProjectScope(store, projectId);
    return scope && { ...scope, locations: await listLocationOutlines(store, projectId) };
  });
  return (
    <ScreenLoader title="Map list" query={query}>
      {(scope) => <ProjectMap {...scope} />}
    </ScreenLoader>
  );
}

function ProjectMap(scope: MapScope): ReactElement {
  const { project, locations } = scope;
  const model = useMemo(() => buildMapModel(project, locations), [project, locations]);
  const coverage = describeCoverage(locations.length, model?.pins.length ?? 0);
  return (
    <Screen title="Map list" subtitle={joinDetails(project.code, coverage)} onBack={navigateBack}>
      {/* On iOS, a pan to the right would otherwise go back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {locations.length > 0 ? (
        <MapPanes {...scope} model={model} />
      ) : (
        <EmptyState
          icon={MapPin}
          title="Nothing to map yet"
          message="Add a location with its coordinates, and it appears here."
          action={{
            label: "Add location",
            onPress: () => router.push(`/projects/${project.id}/new-location`),
          }}
        />
      )}
    </Screen>
  );
}

function MapPanes({
  pack,
  locations,
  model,
}: MapScope & { readonly model: MapModel | null }): ReactElement {
  const user = useUserPosition();
  const mapRef = useRef<MapViewHandle>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedLocation = locations.find(({ id }) => id === selectedId);
  const { width, height } = useWindowDimensions();
  const isSideBySide = usePaneCount() > 1 || width > height;

  function showLocation(locationId: string): void {
    setSelectedId(locationId);
    const pin = model?.pins.find(({ id }) => id === locationId);
    if (pin) mapRef.current?.showPosition(pin.position);
  }

  return (
    <View className={`flex-1 ${isSideBySide ? "flex-row" : ""}`}>
      <View
        className={`flex-[5] overflow-hidden bg-card ${isSideBySide ? "mb-safe-offset-4 ml-4 rounded-2xl" : "border-y border-border"}`}
      >
        {model ? (
          <MapView
            ref={mapRef}
            model={model}
            user={user}
            selectedId={selectedId}
            onSelect={setSelectedId}
          />
        ) : (
          <EmptyState
            icon={MapPinOff}
            title="No positions yet"
            message="Choose a location, then use GPS or type its coordinates."
          />
        )}
      </View>
      <View className={isSideBySide ? "w-2/5 max-w-sm" : "flex-[4]"}>
        <MapList
          locations={locations}
          pack={pack}
          fix={user.fix}
          selectedId={selectedId}
          onSelect={showLocation}
        />
        {selectedLocation && <SelectionActions location={selectedLocation} />}
      </View>
    </View>
  );
}
