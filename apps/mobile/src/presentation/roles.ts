import type { Role } from "@rockhead/api-client";

export const ROLE_LABELS: Record<Role, string> = {
  engineer: "Engineer",
  driller: "Driller",
  admin: "Admin",
};
