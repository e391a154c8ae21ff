export { SampleDetailScreen as default } from "@rockhead/mobile/src/features/samples/sample-detail-screen";
