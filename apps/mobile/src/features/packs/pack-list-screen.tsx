import { ActionBar } from "@rockhead/ui/action-bar";
import { Button } from "@rockhead/ui/button";
import { CardGrid } from "@rockhead/ui/card-grid";
import { EmptyState } from "@rockhead/ui/empty-state";
import { Screen } from "@rockhead/ui/screen";
import { router } from "expo-router";
import Layers from "lucide-react-native/icons/layers";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ConnectionRequiredNotice } from "../../components/connection-required-notice";
import { QueryBoundary } from "../../components/query-boundary";
import { navigateBack } from "../../services/navigate-back";
import { PackCard } from "./components/pack-card";
import { type ListedPack, usePackList } from "./use-pack-list";

const NEW_PACK_ACTION = { label: "New pack", icon: Plus, onPress: () => router.push("/packs/new") };

export function PackListScreen(): ReactElement {
  const query = usePackList();
  return (
    <Screen title="Packs" onBack={navigateBack}>
      <QueryBoundary query={query}>{(packs) => <PackList packs={packs} />}</QueryBoundary>
    </Screen>
  );
}

function PackList({ packs }: { readonly packs: readonly ListedPack[] }): ReactElement {
  if (packs.length === 0) {
    return (
      <EmptyState
        icon={Layers}
        title="No packs yet"
        message="A pack holds your crews’ forms and checks."
        action={NEW_PACK_ACTION}
      />
    );
  }
  return (
    <>
      <View className="px-4">
        <ConnectionRequiredNotice />
      </View>
      <CardGrid
        items={packs}
        getKey={({ id }) => id}
        renderCard={(pack) => <PackCard pack={pack} />}
      />
      <ActionBar>
        <Button {...NEW_PACK_ACTION} className="flex-1" />
      </ActionBar>
    </>
  );
}
