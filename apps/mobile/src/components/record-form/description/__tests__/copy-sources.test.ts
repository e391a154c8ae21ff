import type { Location } from "@rockhead/api-client";
import { openMemoryStore, saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { readCopySections } from "../copy-sources";

const REQUEST = { tableKey: "strata", fieldKey: "description", top: 1.2, depthUnit: "m" } as const;

test.each<[string, (offset: number) => Partial<Location>]>([
  ["grid", (offset) => ({ easting: 1000 + offset, northing: 2000 })],
  ["geographic", (offset) => ({ lat: 53, lon: -1 + offset / 1000 })],
])(
  "the stratum above is followed by logged holes in order of %s distance",
  async (_, getPosition) => {
    const store = await openMemoryStore();
    const origin = buildLocation("project", getPosition(0));
    const loggedLocations = [
      origin,
      buildLocation("project", { locId: "BH2" }),
      buildLocation("project", { locId: "BH3", ...getPosition(-50) }),
      buildLocation("project", { locId: "BH4", ...getPosition(10) }),
    ];
    const unloggedLocation = buildLocation("project", { locId: "BH5", ...getPosition(1) });
    await saveNewRows(store, [
      ...loggedLocations,
      unloggedLocation,
      ...loggedLocations.map((location) => buildRecord(location)),
    ]);

    const sections = await readCopySections(store, { ...REQUEST, locationId: origin.id });

    expect(sections.map(({ title }) => title)).toEqual([
      "Above, in this hole",
      "Nearby: BH4",
      "Nearby: BH3",
      "Nearby: BH2",
    ]);
  },
);
