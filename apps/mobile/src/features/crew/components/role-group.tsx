import type { Role } from "@rockhead/api-client";
import type { Option } from "@rockhead/ui/option-sheet";
import type { ReactElement } from "react";

import { RadioGroup } from "../../../components/forms/radio-group";
import { ROLE_LABELS } from "../../../presentation/roles";

const ROLE_OPTIONS: readonly Option<Role>[] = [
  { value: "engineer", label: ROLE_LABELS.engineer, description: "Logs strata, samples and core" },
  {
    value: "driller",
    label: ROLE_LABELS.driller,
    description: "Records progress, water and samples",
  },
  { value: "admin", label: ROLE_LABELS.admin, description: "Also runs packs, projects and crew" },
];

interface RoleGroupProps {
  readonly value: Role;
  readonly onChange: (role: Role) => void;
}

export function RoleGroup(props: RoleGroupProps): ReactElement {
  return <RadioGroup title="Role" options={ROLE_OPTIONS} {...props} />;
}
