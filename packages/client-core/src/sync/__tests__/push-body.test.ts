import { createHash } from "node:crypto";
import { gunzipSync } from "node:zlib";

import { startPushBody } from "../push-body";

const SENT_AT = "2026-05-01T10:00:00.000Z";

test.each([1, 60, 700, 1000])(
  "zlib decodes a body of %d mutations to a push request",
  (mutationCount) => {
    const records = Array.from({ length: mutationCount }, (_, index) => ({
      mutationId: createHash("sha256").update(String(index)).digest("hex"),
      after: { description: "Firm CLAY ≥ 40 kPa. ".repeat(index % 20) },
    }));
    const mutations = records.map((record, sequence) => ({
      sequence,
      rowType: "record" as const,
      payload: JSON.stringify(record),
    }));

    const body = startPushBody({ projectId: "project-1", mutations })(new Date(SENT_AT));

    expect(JSON.parse(gunzipSync(body).toString())).toEqual({
      projectId: "project-1",
      sentAt: SENT_AT,
      locations: [],
      records,
      photos: [],
    });
  },
);
