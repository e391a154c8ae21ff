import { DISPATCH_FIELDS, HANDOVER_KEYS } from "../dispatch";
import { FIELD_KEYS, TABLE_KEYS } from "../tables";

const { samples, shifts, strata } = FIELD_KEYS;

const OMITTED_KEYS_BY_TABLE = new Map<string, readonly string[]>([
  [TABLE_KEYS.shifts, [shifts.drillerSignature, shifts.supervisorSignature]],
  [TABLE_KEYS.strata, [strata.legendCode, strata.geologyUnit, strata.thickness]],
  [
    TABLE_KEYS.samples,
    [
      samples.takenAt,
      samples.sampler,
      samples.sampleId,
      ...DISPATCH_FIELDS.map(({ key }) => key),
      ...Object.values(HANDOVER_KEYS),
    ],
  ],
]);

/** The fields that say nothing about a shift's work, which a daily record neither lists nor signs. */
export function getOmittedKeys(tableKey: string): readonly string[] {
  return OMITTED_KEYS_BY_TABLE.get(tableKey) ?? [];
}
