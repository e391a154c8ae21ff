@import "tailwindcss";
@import "uniwind";
@import "@rockhead/ui/theme.css";

@source "../../packages/ui/src";
