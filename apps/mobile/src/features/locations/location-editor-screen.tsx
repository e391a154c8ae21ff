import type { LocalStore } from "@rockhead/client-core/storage";
import { ActionBar } from "@rockhead/ui/action-bar";
import { Button } from "@rockhead/ui/button";
import { Columns } from "@rockhead/ui/columns";
import { Notice } from "@rockhead/ui/notice";
import { Screen } from "@rockhead/ui/screen";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useId } from "react";
import { View } from "react-native";

import { CompletedLocationNotice } from "../../components/completed-location-notice";
import { ErrorNotice } from "../../components/error-notice";
import { RestoredDraftNotice } from "../../components/forms/restored-draft-notice";
import { ScreenLoader } from "../../components/screen-loader";
import { joinDetails } from "../../presentation/details";
import { getLocationDraftKey } from "../../queries/location-drafts";
import { readDraft } from "../../queries/use-draft";
import { useLocalQuery } from "../../queries/use-local-query";
import { navigateBack } from "../../services/navigate-back";
import { LocationDetailsSection } from "./components/location-details-section";
import { PositionSection } from "./components/position-section";
import { ReprintDialog } from "./components/reprint-dialog";
import { StoredLocationActions } from "./components/stored-location-actions";
import { type EditorScope, readNewLocationScope, readStoredLocationScope } from "./editor-scope";
import type { LocationDraft } from "./form-types";
import { describeRemoval } from "./location-presentation";
import {
  type LocationEditorProps,
  useLocationEditorController,
} from "./use-location-editor-controller";

export function NewLocationScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <EditorLoader
      title="New location"
      draftKey={`new-location/${projectId}`}
      readScope={(store) => readNewLocationScope(store, projectId)}
    />
  );
}

export function EditLocationScreen(): ReactElement {
  const { locationId } = useLocalSearchParams<{ locationId: string }>();
  return (
    <EditorLoader
      title="Edit location"
      draftKey={getLocationDraftKey(locationId)}
      readScope={(store) => readStoredLocationScope(store, locationId)}
    />
  );
}

interface EditorLoaderProps {
  readonly title: string;
  readonly draftKey: string;
  readonly readScope: (store: LocalStore) => Promise<EditorScope | null>;
}

function EditorLoader({ title, draftKey, readScope }: EditorLoaderProps): ReactElement {
  // With `useId` in the key, no editor starts from a draft that an earlier one has cached.
  const query = useLocalQuery(["locationEditor", draftKey, useId()], async (store) => {
    const scope = await readScope(store);
    const storedDraft = await readDraft<LocationDraft>(store, draftKey);
    // A deleted location opens only so that its draft is not lost.
    return scope && (storedDraft || !scope.location?.deleted) ? { scope, storedDraft } : null;
  });
  return (
    <ScreenLoader title={title} query={query}>
      {(data) => <LocationEditor key={draftKey} title={title} draftKey={draftKey} {...data} />}
    </ScreenLoader>
  );
}

function LocationEditor({
  title,
  ...props
}: LocationEditorProps & { readonly title: string }): ReactElement {
  const controller = useLocationEditorController(props);
  const { draftSavedAt, saveError, outdatedSamples } = controller;
  const { project, location } = props.scope;
  const removalMessage = describeRemoval(props.scope);
  return (
    <Screen
      isForm
      title={title}
      subtitle={joinDetails(location?.locId, project.name)}
      onBack={navigateBack}
    >
      {(removalMessage || saveError) && (
        <View className="gap-2 px-4 pb-2">
          {removalMessage && <Notice tone="warning" message={removalMessage} />}
          <ErrorNotice error={saveError} />
        </View>
      )}
      <ScrollBody>
        {draftSavedAt && (
          <RestoredDraftNotice savedAt={draftSavedAt} onDiscard={controller.discardDraft} />
        )}
        {location && <CompletedLocationNotice location={location} />}
        <Columns
          start={<LocationDetailsSection controller={controller} />}
          end={
            <>
              <PositionSection controller={controller} />
              {location && !location.deleted && (
                <StoredLocationActions location={location} onDelete={controller.discardDraft} />
              )}
            </>
          }
        />
      </ScrollBody>
      <ActionBar>
        <Button
          label="Save location"
          isBusy={controller.isSaving}
          onPress={controller.saveForm}
          className="flex-1"
        />
      </ActionBar>
      {outdatedSamples.length > 0 && (
        <ReprintDialog samples={outdatedSamples} onClose={navigateBack} />
      )}
    </Screen>
  );
}
