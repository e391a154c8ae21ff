import { readServerAddresses } from "../addresses";

test("the server binds to loopback by default", () => {
  expect(readServerAddresses({})).toEqual({
    host: "127.0.0.1",
    port: 8080,
    publicUrl: "http://127.0.0.1:8080",
    corsOrigins: ["http://localhost:8081", "http://127.0.0.1:8081"],
  });
});

test("the preview is allowed from the host of PUBLIC_URL", () => {
  const environment = { BIND_ADDRESS: "0.0.0.0:8080", PUBLIC_URL: "http://192.0.2.7:8080" };

  expect(readServerAddresses(environment).corsOrigins).toContain("http://192.0.2.7:8081");
});

test.each([
  ["BIND_ADDRESS", "8080"],
  ["PUBLIC_URL", "localhost:8080"],
])("a malformed %s is named in the error", (name, value) => {
  expect(() => readServerAddresses({ [name]: value })).toThrow(`${name} is "${value}"`);
});
