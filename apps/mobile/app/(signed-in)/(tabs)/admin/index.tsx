export { AdminScreen as default } from "@rockhead/mobile/src/features/admin/admin-screen";
