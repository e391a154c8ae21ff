import type { LogRecord, TableDef } from "@rockhead/api-client";
import { findField, getRecordNoun, TABLE_KEYS } from "@rockhead/domain/tables";
import { type DepthUnit, formatDepth } from "@rockhead/domain/units";
import type { IconGlyph } from "@rockhead/ui/icon";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Cylinder from "lucide-react-native/icons/cylinder";
import Diameter from "lucide-react-native/icons/diameter";
import Droplet from "lucide-react-native/icons/droplet";
import Droplets from "lucide-react-native/icons/droplets";
import Fan from "lucide-react-native/icons/fan";
import Hammer from "lucide-react-native/icons/hammer";
import HardHat from "lucide-react-native/icons/hard-hat";
import Hourglass from "lucide-react-native/icons/hourglass";
import Layers from "lucide-react-native/icons/layers";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Pickaxe from "lucide-react-native/icons/pickaxe";
import Shovel from "lucide-react-native/icons/shovel";
import Tag from "lucide-react-native/icons/tag";
import TestTube from "lucide-react-native/icons/test-tube";
import Timer from "lucide-react-native/icons/timer";
import Wind from "lucide-react-native/icons/wind";
import Wrench from "lucide-react-native/icons/wrench";
import Zap from "lucide-react-native/icons/zap";

type TableStyle = readonly [icon: IconGlyph, emptyMessage: string];

const DEFAULT_STYLE: TableStyle = [
  NotebookPen,
  "What you add is saved at once, with or without signal.",
];

// prettier-ignore
const STYLES_BY_TABLE_KEY = new Map<string, TableStyle>([
  [TABLE_KEYS.strata, [Layers, "Start at ground level. Each stratum begins where the last one ended."]],
  [TABLE_KEYS.details, [NotebookPen, "Note a lens, band or pocket within a stratum."]],
  [TABLE_KEYS.drillersLog, [Layers, "The ground in the driller’s words, kept apart from the engineer’s strata."]],
  [TABLE_KEYS.samples, [Tag, "Each sample gets its own barcode, ready to print as a label."]],
  [TABLE_KEYS.spt, [Hammer, "Enter the blows and N is worked out for you."]],
  [TABLE_KEYS.handVane, [Fan, "Record the peak and residual strength at each depth."]],
  [TABLE_KEYS.pid, [Wind, "Record the headspace reading at each depth."]],
  [TABLE_KEYS.coreRuns, [Cylinder, "Enter the lengths and the percentages are worked out for you."]],
  [TABLE_KEYS.fractures, [Zap, "Record the fracture spacing for each zone of core."]],
  [TABLE_KEYS.flush, [Droplets, "Record the flush and how much of it came back."]],
  [TABLE_KEYS.waterStrikes, [Droplet, "Add a strike as soon as you meet water, so its readings are timed from then."]],
  [TABLE_KEYS.waterReadings, [Timer, "After a water strike, a timer asks for the level at 5, 10, 15 and 20 minutes."]],
  [TABLE_KEYS.progress, [ArrowDownToLine, "The hole, casing and water depths at the start and end of each shift."]],
  [TABLE_KEYS.casing, [CircleDot, "Record how deep each size of casing went."]],
  [TABLE_KEYS.holeDiameter, [Diameter, "Record how deep you drilled at each size."]],
  [TABLE_KEYS.chiselling, [Pickaxe, "Time spent chiselling goes on the daily record."]],
  [TABLE_KEYS.shifts, [HardHat, "Everything logged during a shift goes on its daily record."]],
  [TABLE_KEYS.standingTime, [Hourglass, "Time spent waiting goes on the daily record, with its reason."]],
  [TABLE_KEYS.method, [Wrench, "Record how each part of the hole was made."]],
  [TABLE_KEYS.backfill, [Shovel, "Record what went back into the hole, from the top down."]],
  [TABLE_KEYS.installation, [TestTube, "Record each length of plain and slotted pipe."]],
]);

export function getTableStyle(tableKey: string): { icon: IconGlyph; emptyMessage: string } {
  const [icon, emptyMessage] = STYLES_BY_TABLE_KEY.get(tableKey) ?? DEFAULT_STYLE;
  return { icon, emptyMessage };
}

/** "No core runs logged yet", "No progress logged yet" */
export function describeEmptyTable(table: TableDef): string {
  return `No ${getRecordNoun({ ...table, singularLabel: table.label })} logged yet`;
}

/** "Add sample", or "Add stratum from 6.50 m" if a new record starts at the base of `lastRecord`. */
export function describeAddAction(
  table: TableDef,
  lastRecord: LogRecord | undefined,
  depthUnit: DepthUnit,
): string {
  const label = `Add ${getRecordNoun(table)}`;
  const topField = table.depthKeys && findField(table, table.depthKeys.top);
  if (topField?.default?.kind !== "previousBase") return label;
  return `${label} from ${formatDepth(lastRecord?.base ?? lastRecord?.top ?? 0, depthUnit)}`;
}
