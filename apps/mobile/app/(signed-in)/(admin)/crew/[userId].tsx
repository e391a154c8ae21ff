export { MemberScreen as default } from "@rockhead/mobile/src/features/crew/member-screen";
