import { decodeText } from "../decode-text";

const TEXT = "Location,Remarks\nBH1,The joints dip at 45° and the café is to the north\n";

test.each([
  ["UTF-8", Buffer.from(TEXT)],
  ["UTF-8 with a byte-order mark", Buffer.from(`\uFEFF${TEXT}`)],
  ["UTF-16", Buffer.from(`\uFEFF${TEXT}`, "utf16le")],
  ["Windows-1252", Buffer.from(TEXT, "latin1")],
])("decodes %s", (_name, bytes) => {
  expect(decodeText(bytes)).toEqual({ ok: true, text: TEXT });
});

test.each(["utf8", "latin1"] as const)(
  "decodes a %s file whose only non-ASCII text is at its end",
  (encoding) => {
    const text = '"DATA","BH1","1.00"\n'.repeat(5000) + TEXT;

    expect(decodeText(Buffer.from(text, encoding))).toEqual({ ok: true, text });
  },
);

test("refuses a file over 50 MiB and names the limit", () => {
  expect(decodeText(new Uint8Array(50 * 1024 * 1024 + 1))).toEqual({
    ok: false,
    message: expect.stringContaining("the limit is 50 MiB"),
  });
});
