export { UnexpectedErrorScreen as ErrorBoundary } from "@rockhead/mobile/src/navigation/failure-screen";
export { RootLayout as default } from "@rockhead/mobile/src/navigation/root-layout";
