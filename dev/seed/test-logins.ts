import type { Role } from "@rockhead/api-client";

import type { Login } from "../node/api/accounts";

const password = "rockhead-dev";

export const TEST_LOGIN_BY_ROLE: Readonly<Record<Role, Login>> = {
  engineer: {
    role: "engineer",
    email: "engineer@rockhead.test",
    password,
    displayName: "Priya Nair",
  },
  driller: {
    role: "driller",
    email: "driller@rockhead.test",
    password,
    displayName: "Tom Hartley",
  },
  admin: { role: "admin", email: "admin@rockhead.test", password, displayName: "Helen Okafor" },
};

export const TEST_LOGINS: readonly Login[] = Object.values(TEST_LOGIN_BY_ROLE);
