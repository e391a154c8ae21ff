/** The meaning of a status colour. `warning` and `critical` are reserved for checks and failures. */
export type Tone = keyof typeof TONES;

export const TONES = {
  neutral: { backgroundClass: "bg-muted", color: "muted-foreground" },
  info: { backgroundClass: "bg-primary-soft", color: "primary" },
  success: { backgroundClass: "bg-success-soft", color: "success" },
  warning: { backgroundClass: "bg-warning-soft", color: "warning" },
  critical: { backgroundClass: "bg-critical-soft", color: "critical" },
} as const;
