export { ProjectHomeScreen as default } from "@rockhead/mobile/src/features/projects/project-home-screen";
