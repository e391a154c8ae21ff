import type { Rule } from "@rockhead/api-client";
import { getTableVariants } from "@rockhead/domain/tables";
import { ActionBar } from "@rockhead/ui/action-bar";
import { Badge } from "@rockhead/ui/badge";
import { Button } from "@rockhead/ui/button";
import { Card } from "@rockhead/ui/card";
import { CardGrid } from "@rockhead/ui/card-grid";
import { EmptyState } from "@rockhead/ui/empty-state";
import { Pressable } from "@rockhead/ui/pressable";
import { Screen } from "@rockhead/ui/screen";
import { Text } from "@rockhead/ui/text";
import Plus from "lucide-react-native/icons/plus";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useServices } from "../../../../services/app-context";
import { navigateBack } from "../../../../services/navigate-back";
import { describeRuleCounts, hasProblem, sortRulesByTable } from "../../pack-presentation";
import { PROBLEM_BADGE, SEVERITY_BADGES } from "../components/badges";
import { useOpenEditorRoute, usePackEditor } from "../editor-context";

export function RuleListScreen(): ReactElement {
  const { pack } = usePackEditor();
  const { generateId } = useServices();
  const openRoute = useOpenEditorRoute();
  const hasTables = pack.profiles.some(({ tables }) => tables.length > 0);

  return (
    <Screen title="Rules" subtitle={describeRuleCounts(pack.rules)} onBack={navigateBack}>
      {pack.rules.length > 0 ? (
        <CardGrid
          items={sortRulesByTable(pack)}
          getKey={({ id }) => id}
          renderCard={(rule) => <RuleCard rule={rule} />}
        />
      ) : (
        <EmptyState
          icon={ShieldCheck}
          title="No rules yet"
          message={`Depths, overlaps and barcodes are always checked. ${hasTables ? "Add a rule for anything else." : "Add a profile before rules of your own."}`}
        />
      )}
      <ActionBar>
        <Button
          label="Add rule"
          icon={Plus}
          isDisabled={!hasTables}
          onPress={() => openRoute("rule", { ruleId: generateId() })}
          className="flex-1"
        />
      </ActionBar>
    </Screen>
  );
}

function RuleCard({ rule }: { readonly rule: Rule }): ReactElement {
  const { pack, problems } = usePackEditor();
  const openRoute = useOpenEditorRoute();
  return (
    <Pressable onPress={() => openRoute("rule", { ruleId: rule.id })} className="grow">
      <Card className="grow gap-1 py-3">
        <View className="flex-row items-center gap-2">
          <Text variant="label" className="flex-1">
            {getTableVariants(pack, rule.table)[0]?.label}
          </Text>
          {hasProblem(problems, { ruleId: rule.id }) && <Badge {...PROBLEM_BADGE} />}
          <Badge {...SEVERITY_BADGES[rule.severity]} />
        </View>
        <Text variant="strong">{rule.message.trim() || "No message"}</Text>
        <Text variant="secondary">{rule.expression}</Text>
      </Card>
    </Pressable>
  );
}
