import type { Location } from "@rockhead/api-client";

import { isEncodableInCode128 } from "../barcodes";
import { normalizeLocId } from "../locations";
import { UNENCODABLE_TEXT_MESSAGE } from "./barcode-checks";
import type { Finding } from "./findings";

type LocationIdentity = Pick<Location, "id" | "locId"> & { readonly deleted?: boolean };

/** Checks a typed `locId` against the project's `locations`. A new location has no `storedLocation`. */
export function validateLocId(
  locId: string,
  locations: readonly LocationIdentity[],
  storedLocation?: LocationIdentity,
): Finding | null {
  const otherLocations = locations.filter(
    (location) => !location.deleted && location.id !== storedLocation?.id,
  );
  const message = describeProblem(locId.trim(), otherLocations);
  if (message === null) return null;
  const isPreexisting =
    storedLocation !== undefined && normalizeLocId(storedLocation.locId) === normalizeLocId(locId);
  return { ruleId: "loc-id", severity: "critical", fieldKey: "locId", message, isPreexisting };
}

function describeProblem(
  locId: string,
  otherLocations: readonly LocationIdentity[],
): string | null {
  if (locId === "") return "Enter an ID, such as BH1.";
  if (!isEncodableInCode128(locId)) return UNENCODABLE_TEXT_MESSAGE;
  const normalizedId = normalizeLocId(locId);
  const duplicate = otherLocations.find((other) => normalizeLocId(other.locId) === normalizedId);
  return duplicate ? `This project already has a location ${duplicate.locId}.` : null;
}
