export { StackLayout as default } from "@rockhead/mobile/src/navigation/stack-layout";
