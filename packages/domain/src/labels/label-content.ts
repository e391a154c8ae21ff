import type { Location, LogRecord, Project } from "@rockhead/api-client";

import { formatDateValue } from "../records";
import { FIELD_KEYS, getNumberValue, getTextValue } from "../tables";
import { formatDepthRange, type DepthUnit } from "../units";

export interface LabelSource {
  readonly project: Pick<Project, "code" | "name">;
  readonly location: Pick<Location, "locId">;
  readonly sample: Pick<LogRecord, "values" | "top" | "base" | "barcode" | "createdAt">;
  /** Counts from 1. */
  readonly containerNumber: number;
}

/** The text of a label, shared by its preview and its print. A part that does not apply is "". */
export interface LabelContent {
  readonly title: string;
  readonly depthRange: string;
  readonly project: string;
  readonly date: string;
  readonly sampler: string;
  readonly container: string;
  readonly barcode: string;
}

export function buildLabelContent(source: LabelSource, depthUnit: DepthUnit): LabelContent {
  const { project, location, sample, containerNumber } = source;
  const sampleRef = getTextValue(sample.values, FIELD_KEYS.samples.ref);
  const sampleType = getTextValue(sample.values, FIELD_KEYS.samples.type);
  const takenAt = getTextValue(sample.values, FIELD_KEYS.samples.takenAt) ?? sample.createdAt;
  const containerCount = getContainerCount(sample);
  return {
    title: [location.locId, sampleRef, sampleType].filter(Boolean).join(" · "),
    depthRange: formatDepthRange(sample.top, sample.base, depthUnit),
    project: `${project.code} ${project.name}`,
    date: formatDateValue("date", takenAt),
    sampler: getTextValue(sample.values, FIELD_KEYS.samples.sampler) ?? "",
    container: containerCount > 1 ? `Container ${containerNumber} of ${containerCount}` : "",
    barcode: sample.barcode ?? "",
  };
}

/** A whole number, and at least 1. */
export function getContainerCount(sample: Pick<LogRecord, "values">): number {
  const containerCount = getNumberValue(sample.values, FIELD_KEYS.samples.containerCount) ?? 1;
  return Math.max(1, Math.floor(containerCount));
}
