import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { openRecordForm } from "../../../components/record-form/open-record-form";
import { StripLog } from "../../../components/strip-log/strip-log";
import type { ScopedReview } from "../read-reviews";

export function LogPreview({ scope }: { readonly scope: ScopedReview }): ReactElement {
  const locationId = scope.review.location.id;

  return (
    <View className="mr-4 mb-4 flex-1 rounded-2xl bg-card pt-3 pr-3 pb-1 pl-1">
      <StripLog
        source={scope}
        onPressTarget={({ recordId, tableKey }) => {
          if (recordId === null) router.push(`/locations/${locationId}`);
          else openRecordForm({ locationId, tableKey, recordId });
        }}
      />
    </View>
  );
}
