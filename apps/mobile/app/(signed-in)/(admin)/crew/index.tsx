export { CrewScreen as default } from "@rockhead/mobile/src/features/crew/crew-screen";
