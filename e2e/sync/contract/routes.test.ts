import { randomUUID } from "node:crypto";

import openApiDocument from "../../../server/openapi.json";
import { describeContract } from "./describe-contract";

const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.keys(pathItem).map((method) => ({ method: method.toUpperCase(), path })),
);

describeContract((getServer) => {
  test.each(operations)("$method $path has a handler", async ({ method, path }) => {
    const response = await fetch(getServer().url + path.replace("{id}", randomUUID()), {
      method,
      headers: { "Content-Type": "application/json" },
      body: method === "GET" ? undefined : "{}",
    });

    // An anonymous request without parameters is usually refused, but never as an unknown route.
    expect([200, 400, 401]).toContain(response.status);
  });
});
