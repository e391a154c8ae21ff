import { openNodeSqlConnection } from "@rockhead/dev/node/sql-connection";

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
