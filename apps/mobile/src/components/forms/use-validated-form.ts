import { useState } from "react";
import { shallow } from "zustand/shallow";

import { useServices } from "../../services/app-context";

export type FormErrors<Draft> = Partial<Record<keyof Draft, string>>;

export interface ValidatedForm<Draft> {
  readonly draft: Draft;
  /** Empty until the first call of `validateDraft`. */
  readonly errors: FormErrors<Draft>;
  readonly isDirty: boolean;
  readonly updateDraft: (changes: Partial<Draft>) => void;
  readonly resetDraft: () => void;
  /** Reveals the errors, and returns true if there are none. */
  readonly validateDraft: () => boolean;
}

export function useValidatedForm<Draft extends object>(
  initialDraft: Draft,
  findErrors: (draft: Draft) => FormErrors<Draft>,
): ValidatedForm<Draft> {
  const { haptics } = useServices();
  const [pristineDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const errors = findErrors(draft);

  return {
    draft,
    errors: areErrorsVisible ? errors : {},
    isDirty: !shallow(draft, pristineDraft),
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    resetDraft() {
      setDraft(pristineDraft);
      setAreErrorsVisible(false);
    },
    validateDraft() {
      const isValid = Object.keys(errors).length === 0;
      setAreErrorsVisible(!isValid);
      if (!isValid) haptics.signalFailure();
      return isValid;
    },
  };
}
