export { TabsLayout as default } from "@rockhead/mobile/src/navigation/tabs-layout";
