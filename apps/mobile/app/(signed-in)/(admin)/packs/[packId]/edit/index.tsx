export { OverviewScreen as default } from "@rockhead/mobile/src/features/packs/editor/screens/overview-screen";
