export { AcceptInvitationScreen as default } from "@rockhead/mobile/src/features/auth/accept-invitation-screen";
