import { createCleanupStack } from "@rockhead/dev/node/system/cleanup-stack";

export const testCleanups = createCleanupStack();

afterAll(() => testCleanups.runCleanups());
