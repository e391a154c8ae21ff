import type { FieldDef } from "@rockhead/api-client";

export interface FieldProps {
  readonly field: FieldDef;
}
