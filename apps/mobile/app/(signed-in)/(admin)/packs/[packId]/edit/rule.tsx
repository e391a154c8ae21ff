export { RuleScreen as default } from "@rockhead/mobile/src/features/packs/editor/screens/rule-screen";
