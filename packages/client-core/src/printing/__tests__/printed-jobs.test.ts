import { printContainers } from "./print-support";

test("the last five printed labels are listed, newest first", async () => {
  const { printedJobs } = await printContainers([1, 2, 3, 4, 5, 6]);

  expect(printedJobs.map((job) => job.containerNumber)).toEqual([6, 5, 4, 3, 2]);
});

test("a reprinted label is listed once", async () => {
  const { printedJobs } = await printContainers([1, 2, 1]);

  expect(printedJobs.map((job) => job.containerNumber)).toEqual([1, 2]);
});
