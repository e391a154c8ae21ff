import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { SourceSans3_400Regular } from "@expo-google-fonts/source-sans-3/400Regular";
import { SourceSans3_600SemiBold } from "@expo-google-fonts/source-sans-3/600SemiBold";
import { useFonts } from "expo-font";

/** Font family names for SVG text, which takes no class name. */
export const BODY_FONT_FAMILIES = {
  regular: "SourceSans3_400Regular",
  semibold: "SourceSans3_600SemiBold",
} as const;

export const FONT_ASSETS = {
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  SourceSans3_400Regular,
  SourceSans3_600SemiBold,
};

/** True once loading has ended. After a failure the system font is used. */
export function useThemeFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
