import type { FieldDef, FieldValue } from "@rockhead/api-client";
import { isIncompleteNumber } from "@rockhead/domain/records";
import type { RecordValues } from "@rockhead/domain/tables";
import {
  DEPTH_ORDER_RULE_ID,
  type Finding,
  getBlockingFindings,
  isMissingValueFinding,
} from "@rockhead/domain/validation";
import { createStore, type StoreApi } from "zustand/vanilla";

import { applyEdit, type EvaluatedForm, replaceValues } from "./edit-entries";
import { evaluateForm } from "./evaluate-form";
import {
  findAdjacentTarget,
  findBlockingTarget,
  findTargetAfterChoice,
  type FocusTarget,
} from "./focus-order";
import type { FormContent, FormEntries, FormSource } from "./form-types";

/** How long typing must pause before a new finding is shown. */
export const FINDING_DELAY_MS = 1200;

export interface FormState extends EvaluatedForm {
  /** The part of `evaluation.findings` that is on screen. */
  readonly visibleFindings: readonly Finding[];
  /** The input that has the focus, or is about to take it. */
  readonly activeInputId: string | null;
  /** The reading that is typed with letters instead of the number pad. */
  readonly letterInputId: string | null;
  /** A new object for each request. */
  readonly scrollRequest: FocusTarget | null;
}

interface FormStoreOptions extends FormContent {
  readonly dismissKeyboard: () => void;
}

/** The state of one open form. Components select slices of it, so a keystroke renders only its field. */
export class FormStore {
  readonly state: StoreApi<FormState>;
  private readonly dismissKeyboard: () => void;
  private revealTimer: ReturnType<typeof setTimeout> | undefined;

  constructor({ source, entries, dismissKeyboard }: FormStoreOptions) {
    this.dismissKeyboard = dismissKeyboard;
    this.state = createStore<FormState>(() => ({
      source,
      entries,
      evaluation: evaluateForm({ source, entries }),
      visibleFindings: [],
      activeInputId: null,
      letterInputId: null,
      scrollRequest: null,
    }));
    this.revealFindings();
  }

  setText(inputId: string, text: string): void {
    this.editEntries({ texts: { ...this.state.getState().entries.texts, [inputId]: text } });
    clearTimeout(this.revealTimer);
    if (isIncompleteNumber(text)) return;
    // The first digit of "12.5" is above a top of 6.5, however slowly the rest is typed.
    this.revealTimer = setTimeout(() => this.revealFindings(DEPTH_ORDER_RULE_ID), FINDING_DELAY_MS);
  }

  /** An empty string clears its field. */
  setValues(values: RecordValues): void {
    this.editEntries(replaceValues(this.state.getState().entries, values));
    this.revealFindings();
  }

  /** Unlike `setValues`, reveals no finding, because the user is in the middle of typing. */
  replaceDefaults(values: RecordValues): void {
    this.editEntries(replaceValues(this.state.getState().entries, values));
  }

  /** Sets the value and moves the focus on. */
  chooseValue(field: FieldDef, value: FieldValue): void {
    this.setValues({ [field.key]: value });
    this.focusTarget(findTargetAfterChoice(this.state.getState().evaluation, field));
  }

  setReason(ruleId: string, reason: string): void {
    this.editEntries({ reasons: { ...this.state.getState().entries.reasons, [ruleId]: reason } });
  }

  setMovesNeighbors(movesNeighbors: boolean): void {
    this.editEntries({ movesNeighbors });
    this.revealFindings();
  }

  updateSource(changes: Partial<FormSource>): void {
    const { source: previousSource, entries } = this.state.getState();
    const source = { ...previousSource, ...changes };
    this.state.setState({ source, evaluation: evaluateForm({ source, entries }) });
    this.refreshVisibleFindings();
  }

  setActiveInput(activeInputId: string | null): void {
    if (activeInputId === this.state.getState().activeInputId) return;
    this.state.setState({ activeInputId });
    this.revealFindings();
  }

  setLetterInput(letterInputId: string | null): void {
    this.state.setState({ letterInputId });
  }

  moveFocus(offset: 1 | -1): void {
    const { evaluation, activeInputId } = this.state.getState();
    this.focusTarget(findAdjacentTarget(evaluation, activeInputId ?? "", offset));
  }

  clearFocus(): void {
    this.setActiveInput(null);
    this.dismissKeyboard();
  }

  scrollToTop(): void {
    this.focusTarget({ fieldKey: null });
  }

  /** Returns whether the form may be saved. If not, shows every finding and goes to the first cause. */
  validateForSave(): boolean {
    const { evaluation, entries } = this.state.getState();
    const blockingFindings = getBlockingFindings(evaluation.findings, entries.reasons);
    if (blockingFindings.length === 0) return true;
    const target = findBlockingTarget(evaluation, blockingFindings);
    this.state.setState({ visibleFindings: evaluation.findings, scrollRequest: target });
    this.focusTarget(target);
    return false;
  }

  private focusTarget(target: FocusTarget | undefined): void {
    if (target?.inputId) return this.setActiveInput(target.inputId);
    this.clearFocus();
    if (target) this.state.setState({ scrollRequest: target });
  }

  private editEntries(changes: Partial<FormEntries>): void {
    this.state.setState((state) => applyEdit(state, { ...state.entries, ...changes }));
    this.refreshVisibleFindings();
  }

  /** A missing value is revealed only by `validateForSave`. */
  private revealFindings(excludedRuleId?: string): void {
    clearTimeout(this.revealTimer);
    this.refreshVisibleFindings(
      (finding) => !isMissingValueFinding(finding) && finding.ruleId !== excludedRuleId,
    );
  }

  /** Keeps the visible findings that still apply, and adds those that match `isRevealed`. */
  private refreshVisibleFindings(isRevealed?: (finding: Finding) => boolean): void {
    this.state.setState(({ evaluation, visibleFindings }) => ({
      visibleFindings: evaluation.findings.filter(
        (finding) =>
          isRevealed?.(finding) || visibleFindings.some(({ ruleId }) => ruleId === finding.ruleId),
      ),
    }));
  }
}
