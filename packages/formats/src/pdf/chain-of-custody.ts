import type { SignatureValue } from "@rockhead/api-client";
import type { DispatchHeader, LocatedSample } from "@rockhead/domain/dispatch";
import { getContainerCount } from "@rockhead/domain/labels";
import { findOutdatedBarcode, formatDateValue } from "@rockhead/domain/records";
import { FIELD_KEYS, getTextValue } from "@rockhead/domain/tables";
import { formatDepthRange, type DepthUnit } from "@rockhead/domain/units";

import { layOutFlow } from "./flow-layout";
import type { PageShape } from "./page";
import { writePdf, type PdfOptions } from "./pdf-writer";
import { createSignatureSection } from "./signature-section";
import { createTableSection, type TableColumn } from "./table-section";
import type { TextMeasurer } from "./text-layout";
import { layOutTitleBlock, type PdfProject } from "./title-block";
import { createWarningBlock } from "./warning-block";

export interface ChainOfCustodyInput extends DispatchHeader {
  readonly project: PdfProject;
  /** Of the person who hands the samples over. */
  readonly signature: SignatureValue | null;
  readonly changeWarning: string | null;
  readonly samples: readonly LocatedSample[];
  readonly depthUnit: DepthUnit;
}

const TITLE = "Chain of custody";
const COLUMNS: readonly TableColumn[] = [
  { heading: "Sample ID", weight: 20, isBold: true },
  { heading: "Location", weight: 10 },
  { heading: "Depth", weight: 14 },
  { heading: "Type", weight: 6 },
  { heading: "Taken", weight: 16 },
  { heading: "Containers", weight: 11 },
  { heading: "Tests requested", weight: 28 },
];

export function writeChainOfCustodyPdf(
  input: ChainOfCustodyInput,
  options: PdfOptions,
): Promise<Uint8Array> {
  const title = `${TITLE} ${input.dispatchRef}`;
  return writePdf(title, [(measureText) => layOutPages(input, measureText)], options);
}

function layOutPages(input: ChainOfCustodyInput, measureText: TextMeasurer): PageShape[][] {
  const { project, samples, dispatchRef } = input;
  const rows = samples.map((sample) => formatSampleRow(sample, input.depthUnit));
  const containerCount = samples.reduce((sum, { record }) => sum + getContainerCount(record), 0);
  const handovers = [
    { label: "Handed over by", signature: input.signature },
    { label: "Collected by carrier", signature: null },
    { label: "Received at laboratory", signature: null },
  ];
  const sections = [
    createTableSection("Samples", COLUMNS, rows, measureText),
    createSignatureSection("Handover", handovers, measureText),
  ];
  return layOutFlow(
    createWarningBlock([input.changeWarning], measureText),
    sections,
    (pageLabel) => {
      const cells = [
        { label: "Laboratory", text: input.laboratory, weight: 8 },
        { label: "Carrier", text: input.carrier, weight: 4 },
        { label: "Dispatched", text: formatDateValue("datetime", input.dispatchedAt), weight: 3.3 },
        { label: "Samples", text: String(samples.length), weight: 1.7 },
        { label: "Containers", text: String(containerCount), weight: 2.5 },
        { label: "Page", text: pageLabel, weight: 2.5 },
      ];
      return layOutTitleBlock(project, { label: TITLE, text: dispatchRef }, cells, measureText);
    },
  );
}

function formatSampleRow({ locId, record }: LocatedSample, depthUnit: DepthUnit): string[] {
  const getText = (fieldKey: string): string => getTextValue(record.values, fieldKey) ?? "";
  const { sampleId, type, takenAt, container, requestedTests } = FIELD_KEYS.samples;
  const outdatedBarcode = findOutdatedBarcode(record);
  const labelNote = outdatedBarcode ? `\nLabel reads ${outdatedBarcode}` : "";
  return [
    (record.barcode ?? getText(sampleId)) + labelNote,
    locId,
    formatDepthRange(record.top, record.base, depthUnit),
    getText(type),
    formatDateValue("datetime", getText(takenAt)),
    [getContainerCount(record), getText(container)].filter(Boolean).join(" × "),
    getText(requestedTests),
  ];
}
