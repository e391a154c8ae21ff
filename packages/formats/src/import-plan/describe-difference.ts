import { formatNumber } from "@rockhead/domain/numbers";

type Value = string | number | undefined;

/** "Ground level: 45.2 here, 45.35 in the file." */
export function describeDifference(label: string, projectValue: Value, fileValue: Value): string {
  return `${label}: ${formatValue(projectValue)} here, ${formatValue(fileValue)} in the file.`;
}

function formatValue(value: Value): string {
  if (value === undefined) return "blank";
  return typeof value === "number" ? formatNumber(value) : `“${value}”`;
}
