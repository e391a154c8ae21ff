import { useCSSVariable } from "uniwind";

export type ColorToken =
  | "background"
  | "card"
  | "muted"
  | "foreground"
  | "muted-foreground"
  | "border"
  | "input-border"
  | "primary"
  | "primary-foreground"
  | "primary-soft"
  | "warning"
  | "warning-soft"
  | "warning-border"
  | "critical"
  | "critical-soft"
  | "success"
  | "success-soft"
  | "paper"
  | "ink";

/** The current value of a colour in theme.css, for props that take no class name (SVG, navigation). */
export function useThemeColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}
