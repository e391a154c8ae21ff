export { SignInScreen as default } from "@rockhead/mobile/src/features/auth/sign-in-screen";
