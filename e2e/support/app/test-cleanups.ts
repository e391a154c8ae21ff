import { createCleanupStack } from "@rockhead/dev/node/cleanup-stack";

export const testCleanups = createCleanupStack();

afterAll(() => testCleanups.runCleanups());
