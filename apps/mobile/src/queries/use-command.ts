import { useToast } from "@rockhead/ui/toast";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { describeError } from "../presentation/error-messages";

/** A mutation whose failure is shown as a toast. A form uses `useMutation` and shows it inline. */
export function useCommand<Input = void, Result = unknown>(
  runCommand: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const showToast = useToast();
  return useMutation({
    mutationFn: runCommand,
    onError: (error) => showToast({ message: describeError(error), isLong: true }),
  });
}
