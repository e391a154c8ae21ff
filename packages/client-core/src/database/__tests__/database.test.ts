import { setImmediate } from "node:timers/promises";

import { openNodeSqlConnection } from "@rockhead/dev/node/device/sql-connection";

import { createDatabase, type Database } from "../database";

let database: Database;

beforeEach(async () => {
  database = createDatabase(await openNodeSqlConnection(":memory:"));
  await database.runStatement("CREATE TABLE notes (text TEXT)");
});

afterEach(() => database.close());

function runFailingTransaction() {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement("INSERT INTO notes VALUES ('rolled back')");
    throw new Error("injected failure");
  });
}

test("a failed transaction writes nothing", async () => {
  await expect(runFailingTransaction()).rejects.toThrow("injected failure");

  expect(await database.queryRows("SELECT text FROM notes")).toEqual([]);
});

test("a write issued during a failing transaction is kept", async () => {
  await Promise.allSettled([
    runFailingTransaction(),
    database.runStatement("INSERT INTO notes VALUES (?)", ["kept"]),
  ]);

  expect(await database.queryRows("SELECT text FROM notes")).toEqual([{ text: "kept" }]);
});

/** Each transaction lasts a turn of the event loop, as it does on a phone. */
async function insertNotesWhile(shouldContinue: (noteCount: number) => boolean) {
  for (let noteCount = 0; shouldContinue(noteCount); noteCount += 1) {
    await database.runTransaction(async (transaction) => {
      await setImmediate();
      await transaction.runStatement("INSERT INTO notes VALUES ('note')");
    });
  }
}

test("waitUntilIdle resolves after another caller's whole series of statements", async () => {
  void insertNotesWhile((noteCount) => noteCount < 5);

  await database.waitUntilIdle();

  expect(await database.queryRows("SELECT text FROM notes")).toHaveLength(5);
});

test("waitUntilIdle resolves even if another caller never stops", async () => {
  let isWaiting = true;
  const insertion = insertNotesWhile(() => isWaiting);

  await expect(database.waitUntilIdle()).resolves.toBeUndefined();

  isWaiting = false;
  await insertion;
});
