import type { ProjectSpec } from "../project-spec";
import { FLOOD_WALL } from "./flood-wall";
import { GASWORKS } from "./gasworks";
import { VIADUCT } from "./viaduct";

/** Invented projects, in order of pack version because a new project pins the newest one. */
export const SEED_PROJECTS: readonly ProjectSpec[] = [VIADUCT, GASWORKS, FLOOD_WALL];
