export const PREVIEW_URL = "http://localhost:8081";
