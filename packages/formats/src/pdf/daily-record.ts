import type { DailyRecord, LabeledText } from "@rockhead/domain/shifts";

import { createHeading, layOutFlow, type FlowSection } from "./flow-layout";
import type { PageShape } from "./page";
import { writePdf, type PdfOptions } from "./pdf-writer";
import { createSignatureSection } from "./signature-section";
import { createTableSection, type TableColumn } from "./table-section";
import type { TextMeasurer } from "./text-layout";
import { FIELD_ROW_HEIGHT, layOutFieldRow, layOutTitleBlock, type PdfProject } from "./title-block";
import { createWarningBlock } from "./warning-block";

export interface DailyRecordPdfInput {
  readonly project: PdfProject;
  readonly locId: string;
  readonly dailyRecord: DailyRecord;
}

const TITLE = "Driller’s daily record";
const COLUMNS: readonly TableColumn[] = [{ weight: 1, isBold: true }, { weight: 5.5 }];

export function writeDailyRecordPdf(
  input: DailyRecordPdfInput,
  options: PdfOptions,
): Promise<Uint8Array> {
  const title = `${TITLE}, ${input.locId}, ${input.dailyRecord.date}`;
  return writePdf(title, [(measureText) => layOutPages(input, measureText)], options);
}

function layOutPages(input: DailyRecordPdfInput, measureText: TextMeasurer): PageShape[][] {
  const { date, hours, details, totals, sections, signatures } = input.dailyRecord;
  const createList = (title: string, rows: readonly LabeledText[]): FlowSection => {
    const cells = rows.map(({ label, text }) => [label, text]);
    return createTableSection(title, COLUMNS, cells, measureText);
  };
  const flowSections: FlowSection[] = [
    createList("Shift", details),
    {
      header: createHeading("Totals"),
      rows: [{ height: FIELD_ROW_HEIGHT, layOut: (y) => layOutFieldRow(totals, y, measureText) }],
    },
    ...sections.map(({ title, rows }) => createList(title, rows)),
    createSignatureSection("Signatures", signatures, measureText),
  ];
  const warnings = signatures.map(({ changeWarning }) => changeWarning);
  return layOutFlow(createWarningBlock(warnings, measureText), flowSections, (pageLabel) => {
    const cells = [
      { label: "Date", text: date, weight: 8 },
      { label: "Hours", text: hours, weight: 9 },
      { label: "Page", text: pageLabel, weight: 5 },
    ];
    return layOutTitleBlock(input.project, { label: TITLE, text: input.locId }, cells, measureText);
  });
}
