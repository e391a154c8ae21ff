export { NewProjectScreen as default } from "@rockhead/mobile/src/features/project-editor/project-editor-screen";
