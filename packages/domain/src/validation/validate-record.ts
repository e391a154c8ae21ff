import { checkDuplicateBarcode, checkSampleRef } from "./barcode-checks";
import { getBoundaryMoves, type BoundaryMove } from "./boundary-moves";
import { checkDepthOrder, checkPlannedDepth } from "./depth-checks";
import { checkDivisionsByZero, checkRequiredFields, checkTextLengths } from "./field-checks";
import type { Finding } from "./findings";
import { checkOverlap } from "./overlap-check";
import { checkPackRules } from "./pack-rule-checks";
import { createValidationContext, type ValidationInput } from "./validation-context";

const CHECKS = [
  checkRequiredFields,
  checkTextLengths,
  checkDepthOrder,
  checkOverlap,
  checkSampleRef,
  checkDuplicateBarcode,
  checkPlannedDepth,
  checkDivisionsByZero,
  checkPackRules,
];

/** Runs the required-field checks, the built-in checks and the pack's rules. */
export function validateRecord(input: ValidationInput): Finding[] {
  const context = createValidationContext(input);
  return CHECKS.flatMap((runCheck) => runCheck(context));
}

/** For each shared boundary that the edit moves, the move that keeps the neighbour touching. */
export function findBoundaryMoves(input: ValidationInput): BoundaryMove[] {
  return getBoundaryMoves(createValidationContext(input));
}
