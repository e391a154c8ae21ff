import type { PackSummary } from "@rockhead/api-client";
import { TextField } from "@rockhead/ui/text-field";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { RadioGroup } from "../../components/forms/radio-group";
import { RemoteFormScreen } from "../../components/forms/remote-form-screen";
import { QueryBoundary } from "../../components/query-boundary";
import { ScreenLoader } from "../../components/screen-loader";
import { MAX_NAME_LENGTH } from "../../presentation/text-checks";
import { PackContents } from "./components/pack-contents";
import { listSourceOptions } from "./new-pack-form";
import { useNewPackController } from "./use-new-pack-controller";
import { usePackList } from "./use-pack-list";

export function NewPackScreen(): ReactElement {
  return (
    <ScreenLoader title="New pack" query={usePackList()}>
      {(packs) => <NewPackForm packs={packs} />}
    </ScreenLoader>
  );
}

function NewPackForm({ packs }: { readonly packs: readonly PackSummary[] }): ReactElement {
  const { form, name, sourceQuery, creation } = useNewPackController(packs);
  return (
    <RemoteFormScreen
      title="New pack"
      form={form}
      mutation={creation}
      submitAction={{ label: "Create pack", onPress: creation.mutate }}
      onSaved={() => creation.data && router.replace(`/packs/${creation.data.id}/edit`)}
      start={
        <>
          <RadioGroup
            title="Start from"
            options={listSourceOptions(packs)}
            value={form.draft.source}
            onChange={(source) => form.updateDraft({ source })}
          />
          <TextField
            label="Pack name"
            value={name}
            error={form.errors.name}
            onChangeText={(text) => form.updateDraft({ name: text })}
            maxLength={MAX_NAME_LENGTH}
          />
        </>
      }
      end={
        <QueryBoundary query={sourceQuery}>
          {(pack) => <PackContents title="What you start with" pack={pack} />}
        </QueryBoundary>
      }
    />
  );
}
