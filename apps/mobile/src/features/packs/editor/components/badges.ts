import type { Severity } from "@rockhead/api-client";
import { formatCount } from "@rockhead/domain/numbers";
import type { BadgeProps } from "@rockhead/ui/badge";
import Check from "lucide-react-native/icons/check";
import OctagonX from "lucide-react-native/icons/octagon-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Wrench from "lucide-react-native/icons/wrench";

export const PROBLEM_BADGE: BadgeProps = { label: "To fix", tone: "critical", icon: Wrench };

export const SEVERITY_BADGES: Record<Severity, BadgeProps> = {
  warning: { label: "Warning", tone: "warning", icon: TriangleAlert },
  critical: { label: "Critical", tone: "critical", icon: OctagonX },
};

export function getProblemCountBadge(problemCount: number): BadgeProps {
  if (problemCount === 0) return { label: "No problems", tone: "success", icon: Check };
  return { ...PROBLEM_BADGE, label: formatCount(problemCount, "problem") };
}
