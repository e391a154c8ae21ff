import type { Project } from "@rockhead/api-client";
import { Button } from "@rockhead/ui/button";
import { Card } from "@rockhead/ui/card";
import { ConfirmDialog } from "@rockhead/ui/confirm-dialog";
import { Notice } from "@rockhead/ui/notice";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { Text } from "@rockhead/ui/text";
import type { ReactElement } from "react";
import { View } from "react-native";

import { describeRemoteSaveError } from "../../../presentation/error-messages";
import { describeAccount } from "../crew-presentation";
import type { MemberPaneController } from "../use-member-pane-controller";
import { ActivationGroup } from "./activation-group";
import { ProjectGroup } from "./project-group";
import { RoleGroup } from "./role-group";

interface MemberPaneProps {
  readonly controller: MemberPaneController;
  readonly projects: readonly Project[];
}

/** The tablet's counterpart of `MemberScreen`. */
export function MemberPane({ controller, projects }: MemberPaneProps): ReactElement {
  const { member, draft, blockedMemberId, updateDraft } = controller;
  const hasTwoColumns = usePaneCount() === 3;
  const columnClass = hasTwoColumns ? "flex-1 gap-4" : "gap-4";

  return (
    <View className="flex-1">
      <View className="gap-2 pr-4 pb-4">
        <Card className="flex-row items-center gap-3 py-3">
          <View className="flex-1">
            <Text role="heading" variant="heading">
              {member.displayName}
            </Text>
            <Text variant="secondary">{describeAccount(member)}</Text>
          </View>
          <Button
            label="Save"
            size="compact"
            isBusy={controller.isSaving}
            isDisabled={!controller.isDirty}
            onPress={controller.saveDraft}
            className="px-8"
          />
        </Card>
        {controller.saveError && (
          <Notice tone="critical" message={describeRemoteSaveError(controller.saveError)} />
        )}
      </View>
      <ScrollBody key={member.id} className="pl-0">
        <View className={hasTwoColumns ? "flex-row gap-4" : "gap-4"}>
          <View className={columnClass}>
            <RoleGroup value={draft.role} onChange={(role) => updateDraft({ role })} />
          </View>
          <View className={columnClass}>
            <ProjectGroup
              projects={projects}
              isAdmin={draft.role === "admin"}
              values={draft.projectIds}
              onChange={(projectIds) => updateDraft({ projectIds })}
            />
            <ActivationGroup member={member} />
          </View>
        </View>
      </ScrollBody>
      {blockedMemberId !== null && (
        <ConfirmDialog
          title="Leave without saving?"
          message={`Your changes to ${member.displayName} haven’t been saved.`}
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => controller.discardAndSelect(blockedMemberId)}
          onClose={controller.cancelSelection}
        />
      )}
    </View>
  );
}
