import { TextField } from "@rockhead/ui/text-field";
import { type ReactElement, useRef } from "react";
import type { TextInput } from "react-native";

import type { ValidatedForm } from "../../../components/forms/use-validated-form";
import { describeErrorCode } from "../../../presentation/error-messages";
import { MAX_NAME_LENGTH } from "../../../presentation/text-checks";
import type { ProjectDraft } from "../project-form";

interface ProjectDetailsSectionProps {
  readonly form: ValidatedForm<ProjectDraft>;
  readonly isCodeLocked: boolean;
}

export function ProjectDetailsSection({
  form,
  isCodeLocked,
}: ProjectDetailsSectionProps): ReactElement {
  const { draft, errors, updateDraft } = form;
  const nameRef = useRef<TextInput>(null);
  const clientRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        label="Project code"
        hint={
          isCodeLocked
            ? describeErrorCode("project_code_locked")
            : "It starts every barcode, so keep it short."
        }
        value={draft.code}
        error={errors.code}
        readOnly={isCodeLocked}
        onChangeText={(code) => updateDraft({ code })}
        onSubmitEditing={() => nameRef.current?.focus()}
        submitBehavior="submit"
        enterKeyHint="next"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        ref={nameRef}
        label="Project name"
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => updateDraft({ name })}
        onSubmitEditing={() => clientRef.current?.focus()}
        maxLength={MAX_NAME_LENGTH}
        submitBehavior="submit"
        enterKeyHint="next"
        autoCapitalize="words"
      />
      <TextField
        ref={clientRef}
        label="Client"
        placeholder="Optional"
        value={draft.clientName}
        onChangeText={(clientName) => updateDraft({ clientName })}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        autoCapitalize="words"
      />
    </>
  );
}
