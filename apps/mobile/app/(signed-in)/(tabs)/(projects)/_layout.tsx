export { StackLayout as default } from "@rockhead/mobile/src/navigation/stack-layout";

export const unstable_settings = { anchor: "index" };
