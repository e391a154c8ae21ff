import { ActionBar } from "@rockhead/ui/action-bar";
import { type Action, Button } from "@rockhead/ui/button";
import { Columns } from "@rockhead/ui/columns";
import { Notice } from "@rockhead/ui/notice";
import { Screen } from "@rockhead/ui/screen";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import type { UseMutationResult } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from "react";
import { Keyboard, View } from "react-native";

import { describeRemoteSaveError } from "../../presentation/error-messages";
import { navigateBack } from "../../services/navigate-back";
import { ConnectionRequiredNotice } from "../connection-required-notice";
import { DiscardGuard } from "./discard-guard";
import type { ValidatedForm } from "./use-validated-form";

interface RemoteFormScreenProps<Draft> {
  readonly title: string;
  readonly subtitle?: string;
  readonly form: ValidatedForm<Draft>;
  readonly mutation: Pick<UseMutationResult, "error" | "isPending" | "isSuccess">;
  /** Runs only if the form is valid. */
  readonly submitAction: Action;
  /** Leaves the screen once `mutation` has succeeded. The default goes back. */
  readonly onSaved?: () => void;
  readonly start: ReactNode;
  readonly end: ReactNode;
}

/** The frame of a form that saves straight to the server. */
export function RemoteFormScreen<Draft>(props: RemoteFormScreenProps<Draft>): ReactElement {
  const { form, mutation, submitAction } = props;
  const failureMessage =
    Object.keys(form.errors).length > 0
      ? "Check the details marked in red."
      : mutation.error && describeRemoteSaveError(mutation.error);

  // An effect, so that the guard has been switched off before the navigation starts.
  const closeScreen = useEffectEvent(props.onSaved ?? navigateBack);
  useEffect(() => {
    if (mutation.isSuccess) closeScreen();
  }, [mutation.isSuccess]);

  function submitForm(): void {
    // The keyboard would cover `failureMessage`.
    Keyboard.dismiss();
    if (form.validateDraft()) submitAction.onPress();
  }

  return (
    <Screen title={props.title} subtitle={props.subtitle} isForm onBack={navigateBack}>
      <ScrollBody>
        <ConnectionRequiredNotice />
        <Columns start={props.start} end={props.end} />
      </ScrollBody>
      {failureMessage !== null && (
        <View className="px-4 py-2">
          <Notice tone="critical" message={failureMessage} />
        </View>
      )}
      <ActionBar>
        <Button
          {...submitAction}
          isBusy={mutation.isPending}
          onPress={submitForm}
          className="flex-1"
        />
      </ActionBar>
      <DiscardGuard isActive={form.isDirty && !mutation.isPending && !mutation.isSuccess} />
    </Screen>
  );
}
