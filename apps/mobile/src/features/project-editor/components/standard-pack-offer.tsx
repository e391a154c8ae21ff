import { createPack, fetchPack, publishPackDraft } from "@rockhead/api-client";
import { createUkStandardPack } from "@rockhead/domain/pack-templates";
import { createPackName } from "@rockhead/domain/packs";
import { Button } from "@rockhead/ui/button";
import { ListGroup } from "@rockhead/ui/list-group";
import { Notice } from "@rockhead/ui/notice";
import { Text } from "@rockhead/ui/text";
import Upload from "lucide-react-native/icons/upload";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { ErrorNotice } from "../../../components/error-notice";
import { useRemoteMutation } from "../../../queries/use-remote-query";
import { useServices } from "../../../services/app-context";

interface StandardPackOfferProps {
  /** The names of the organisation's unpublished packs. */
  readonly usedNames: readonly string[];
  readonly error?: string;
  readonly onPublished: (packId: string) => void;
}

export function StandardPackOffer({
  usedNames,
  error,
  onPublished,
}: StandardPackOfferProps): ReactElement {
  const { generateId } = useServices();
  // A retry continues with the pack that a failed attempt created.
  const [createdPackId, setCreatedPackId] = useState<string | null>(null);
  const publication = useRemoteMutation(async (api) => {
    const template = createUkStandardPack(generateId);
    const pack = createdPackId
      ? await fetchPack(api, createdPackId)
      : await createPack(api, { ...template, name: createPackName(template.name, usedNames) });
    setCreatedPackId(pack.id);
    if (pack.status === "draft") await publishPackDraft(api, pack);
    onPublished(pack.id);
  });

  return (
    <ListGroup title="Pack">
      <View className="gap-3 p-4">
        <Text variant="secondary">
          A project takes its forms from a published pack, and you have none yet. UK standard covers
          boreholes and pits, and you can edit it later.
        </Text>
        {error !== undefined && <Notice tone="critical" message={error} />}
        <ErrorNotice error={publication.error} />
        <Button
          label="Publish UK standard"
          icon={Upload}
          variant="soft"
          isBusy={publication.isPending}
          onPress={publication.mutate}
        />
      </View>
    </ListGroup>
  );
}
