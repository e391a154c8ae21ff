import { Badge } from "@rockhead/ui/badge";
import { Screen } from "@rockhead/ui/screen";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MissingItemScreen } from "../../../../components/missing-item-screen";
import { RecordFormPreview } from "../../../../components/record-form/record-form-preview";
import { joinDetails } from "../../../../presentation/details";
import { navigateBack } from "../../../../services/navigate-back";
import { useRouteTableScope } from "../editor-context";

export function PreviewScreen(): ReactElement {
  const scope = useRouteTableScope();
  if (!scope) return <MissingItemScreen itemName="Table" />;

  const { pack, profile, table } = scope;
  return (
    <Screen
      title="Try the form"
      subtitle={joinDetails(table.label, profile.code)}
      onBack={navigateBack}
      headerActions={
        <View className="pr-2">
          <Badge label="Nothing is saved" />
        </View>
      }
    >
      <View className="w-full max-w-xl flex-1 self-center">
        <RecordFormPreview pack={pack} table={table} />
      </View>
    </Screen>
  );
}
