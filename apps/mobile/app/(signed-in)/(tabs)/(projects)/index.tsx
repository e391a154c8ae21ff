export { ProjectListScreen as default } from "@rockhead/mobile/src/features/projects/project-list-screen";
