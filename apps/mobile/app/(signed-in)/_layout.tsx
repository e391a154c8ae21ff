export { SignedInLayout as default } from "@rockhead/mobile/src/navigation/signed-in-layout";

export const unstable_settings = { anchor: "(tabs)" };
