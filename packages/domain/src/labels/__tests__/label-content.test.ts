import { buildLabelContent, getContainerCount, type LabelSource } from "..";

function buildContent(sampleOverrides: Partial<LabelSource["sample"]> = {}, containerNumber = 1) {
  const sample = {
    values: { ref: "S3", type: "U100", takenAt: "2027-01-08T10:24:00", sampler: "Ada Lewis" },
    top: 2.2,
    base: 2.65,
    barcode: "P01-BH1-S3",
    createdAt: "2027-01-09T12:00:00",
    ...sampleOverrides,
  };
  const project = { code: "P01", name: "Mill Lane" };
  return buildLabelContent({ project, location: { locId: "BH1" }, sample, containerNumber }, "m");
}

test("a label identifies the sample", () => {
  expect(buildContent()).toEqual({
    title: "BH1 · S3 · U100",
    depthRange: "2.20 – 2.65 m",
    project: "P01 Mill Lane",
    date: "8 Jan 2027",
    sampler: "Ada Lewis",
    container: "",
    barcode: "P01-BH1-S3",
  });
});

test("blank fields leave no separators", () => {
  expect(buildContent({ values: { ref: "S3" }, base: null })).toMatchObject({
    title: "BH1 · S3",
    depthRange: "2.20 m",
  });
});

test("a sample without a time taken shows its creation date", () => {
  expect(buildContent({ values: {} }).date).toBe("9 Jan 2027");
});

test("a time taken that is not a date is printed as typed", () => {
  expect(buildContent({ values: { takenAt: "after lunch" } }).date).toBe("after lunch");
});

test("one of several containers is numbered", () => {
  expect(buildContent({ values: { containerCount: 3 } }, 2).container).toBe("Container 2 of 3");
});

test.each([0, -2, 1.5])("a container count of %d means one container", (containerCount) => {
  expect(getContainerCount({ values: { containerCount } })).toBe(1);
});
