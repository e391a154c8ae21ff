export { ResetPasswordScreen as default } from "@rockhead/mobile/src/features/auth/reset-password-screen";
