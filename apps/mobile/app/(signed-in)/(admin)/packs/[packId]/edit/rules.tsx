export { RuleListScreen as default } from "@rockhead/mobile/src/features/packs/editor/screens/rule-list-screen";
