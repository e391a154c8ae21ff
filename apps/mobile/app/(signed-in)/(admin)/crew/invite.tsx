export { InviteScreen as default } from "@rockhead/mobile/src/features/crew/invite-screen";
