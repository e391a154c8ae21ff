@import "../apps/mobile/global.css";

@source "../apps/mobile/src";
