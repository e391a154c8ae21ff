import { Card } from "@rockhead/ui/card";
import { ListTitle } from "@rockhead/ui/list-group";
import { Notice } from "@rockhead/ui/notice";
import { Text } from "@rockhead/ui/text";
import type { ReactElement } from "react";
import { View } from "react-native";

import { SignatureField } from "../../../components/signature/signature-field";
import { describeError } from "../../../presentation/error-messages";
import type { DailyRecordController } from "../use-daily-record-controller";

export function SignatureCard({
  dailyRecord,
  saveError,
  saveSignature,
  retrySave,
}: DailyRecordController): ReactElement {
  return (
    <View className="gap-2">
      <ListTitle title="Signatures" />
      <Card className="gap-4">
        {saveError && (
          <Notice
            tone="critical"
            message={describeError(saveError)}
            actions={[{ label: "Try again", onPress: retrySave }]}
          />
        )}
        {dailyRecord.signatures.map(({ fieldKey, label, signature, changeWarning }) => (
          <View key={fieldKey} className="gap-1">
            <SignatureField
              label={label}
              value={signature ?? undefined}
              onChange={(value) => saveSignature({ fieldKey, signature: value })}
            />
            {changeWarning !== null && (
              <Text variant="label" color="warning">
                Check the record, then clear this and sign again.
              </Text>
            )}
          </View>
        ))}
      </Card>
    </View>
  );
}
