export { stopSharedServer as default } from "./shared-server-lifecycle";
