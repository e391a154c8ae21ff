import type { Health } from "@rockhead/api-client";
import { Hono } from "hono";
import { cors } from "hono/cors";

import { createHttpError } from "./errors";
import { addPasswordResetRoutes, addSessionRoutes } from "./routes/auth";
import { addHistoryRoute } from "./routes/history";
import { addInvitationRoutes } from "./routes/invitations";
import { addPackRoutes } from "./routes/packs";
import { addPhotoRoutes } from "./routes/photos";
import { addProjectRoutes } from "./routes/projects";
import { addSyncRoutes } from "./routes/sync";
import { addUserRoutes } from "./routes/users";
import type { State } from "./state";

export function createApp(state: State, corsOrigins: string[]): Hono {
  const app = new Hono();
  app.use(cors({ origin: corsOrigins }));
  app.notFound(() => createHttpError(404, "not_found", "the route does not exist").getResponse());

  app.get("/health", (context) => context.json({ version: "stand-in" } satisfies Health));
  app.on("GET", ["/accept-invitation", "/reset-password"], (context) =>
    context.text(`Enter this code in Rockhead: ${context.req.query("code")}`),
  );
  addSessionRoutes(app, state);
  addPasswordResetRoutes(app, state);
  addInvitationRoutes(app, state);
  addUserRoutes(app, state);
  addPackRoutes(app, state);
  addProjectRoutes(app, state);
  addSyncRoutes(app, state);
  addHistoryRoute(app, state);
  addPhotoRoutes(app, state);
  return app;
}
