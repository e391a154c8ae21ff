import { buildProjectData } from "@rockhead/dev/fixtures/project-data";
import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";
import { readPageTexts, readPdfFonts } from "@rockhead/dev/node/documents/pdf";

class Utf8OnlyTextDecoder extends TextDecoder {
  constructor(label = "utf-8", options?: TextDecoderOptions) {
    super(label, options);
    if (this.encoding !== "utf-8") throw new RangeError(`Unknown encoding: ${label}`);
  }
}

test("a PDF is written where the global TextDecoder reads only UTF-8, as on Hermes", async () => {
  Object.assign(globalThis, { TextDecoder: Utf8OnlyTextDecoder });
  const { writeLogSheetsPdf } = jest.requireActual<typeof import("..")>("..");
  const data = buildProjectData();
  const project = { ...data.project, contractorName: "Test Drilling" };
  const input = {
    ...data,
    project,
    locations: [buildLocation(data.project.id)],
    depthUnit: "m",
  } as const;

  const bytes = await writeLogSheetsPdf(input, { fonts: readPdfFonts() });

  expect(await readPageTexts(bytes)).toEqual([expect.arrayContaining(["BH1"])]);
});
