/**
 * Field keys that the app gives a meaning to, by table key. A pack may omit any of them.
 * Depths are absent: read them from a record's `top` and `base`.
 */
export const FIELD_KEYS = {
  strata: {
    description: "description",
    legendCode: "legendCode",
    geologyUnit: "geologyUnit",
    thickness: "thickness",
  },
  details: { description: "description" },
  drillersLog: { description: "description" },
  samples: {
    type: "type",
    ref: "ref",
    container: "container",
    containerCount: "containerCount",
    blowCount: "blowCount",
    takenAt: "takenAt",
    sampler: "sampler",
    sampleId: "sampleId",
    dispatchRef: "dispatchRef",
    dispatchedAt: "dispatchedAt",
    laboratory: "laboratory",
    requestedTests: "requestedTests",
    carrier: "carrier",
  },
  spt: { type: "type", spt: "spt", casingDepth: "casingDepth", waterDepth: "waterDepth" },
  handVane: { peakStrength: "peakStrength", residualStrength: "residualStrength" },
  pid: { concentration: "concentration" },
  coreRuns: {
    recovered: "recovered",
    recoveryPercent: "recovery_pct",
    scrPercent: "scr_pct",
    rqdPercent: "rqd_pct",
  },
  fractures: { fractureIndex: "fractureIndex" },
  waterStrikes: { struckAt: "struckAt", casingDepth: "casingDepth", sealedDepth: "sealedDepth" },
  waterReadings: { elapsedMinutes: "elapsedMinutes", waterDepth: "waterDepth" },
  progress: { recordedAt: "recordedAt", casingDepth: "casingDepth", waterDepth: "waterDepth" },
  casing: { diameter: "diameter" },
  holeDiameter: { diameter: "diameter" },
  chiselling: { startedAt: "startedAt", durationMinutes: "durationMinutes" },
  shifts: {
    startedAt: "startedAt",
    endedAt: "endedAt",
    rig: "rig",
    crew: "crew",
    weather: "weather",
    materials: "materials",
    drillerSignature: "drillerSignature",
    supervisorSignature: "supervisorSignature",
  },
  standingTime: { startedAt: "startedAt", durationMinutes: "durationMinutes", reason: "reason" },
  method: {
    type: "type",
    startedAt: "startedAt",
    endedAt: "endedAt",
    rig: "rig",
    crew: "crew",
    logger: "logger",
  },
  backfill: { legendCode: "legendCode", description: "description" },
  installation: { type: "type", diameter: "diameter", pipeRef: "pipeRef", material: "material" },
} as const;

/** The key of the free-text field that most tables end with. */
export const REMARKS_FIELD_KEY = "remarks";
