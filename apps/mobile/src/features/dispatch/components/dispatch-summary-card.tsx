import type { StoredDispatch } from "@rockhead/client-core/dispatch";
import { formatCount } from "@rockhead/domain/numbers";
import { formatDateValue } from "@rockhead/domain/records";
import { Card } from "@rockhead/ui/card";
import { ListTitle } from "@rockhead/ui/list-group";
import { Notice } from "@rockhead/ui/notice";
import { Text } from "@rockhead/ui/text";
import type { ReactElement } from "react";
import { View } from "react-native";

import { SignatureDrawing } from "../../../components/signature/signature-drawing";
import { joinDetails } from "../../../presentation/details";

/** Heads the list of a dispatch's samples. */
export function DispatchSummaryCard({
  dispatch,
}: {
  readonly dispatch: StoredDispatch;
}): ReactElement {
  const { laboratory, dispatchedAt, carrier, signature, changeWarning, samples } = dispatch;
  return (
    <View className="gap-4 pb-2">
      {changeWarning !== null && <Notice tone="warning" message={changeWarning} />}
      <Card className="gap-3">
        <View>
          <Text variant="heading">{laboratory || "Laboratory not stated"}</Text>
          <Text variant="secondary">
            {joinDetails(formatDateValue("datetime", dispatchedAt), carrier)}
          </Text>
        </View>
        {signature && (
          <View className="flex-row items-center gap-3 border-t border-border pt-3">
            <View className="flex-1">
              <Text variant="secondary">Handed over by</Text>
              <Text variant="strong">{signature.signerName}</Text>
            </View>
            <View className="h-12 w-36 overflow-hidden rounded-xl border border-border bg-paper">
              <SignatureDrawing path={signature.path} />
            </View>
          </View>
        )}
      </Card>
      <ListTitle title={formatCount(samples.length, "sample")} />
    </View>
  );
}
