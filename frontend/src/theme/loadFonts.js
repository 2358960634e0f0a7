import { NotoSerif_400Regular } from "@expo-google-fonts/noto-serif/400Regular";
import { NotoSerif_400Regular_Italic } from "@expo-google-fonts/noto-serif/400Regular_Italic";
import { NotoSerif_700Bold } from "@expo-google-fonts/noto-serif/700Bold";
import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import { PlusJakartaSans_800ExtraBold } from "@expo-google-fonts/plus-jakarta-sans/800ExtraBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { loadAsync } from "expo-font";
import hieroglyphFont from "../../assets/identity/hieroglyphs.ttf";
import { fonts } from "./typography.js";

export function loadFonts() {
  return loadAsync({
    [fonts.medium]: PlusJakartaSans_500Medium,
    [fonts.bold]: PlusJakartaSans_700Bold,
    [fonts.extraBold]: PlusJakartaSans_800ExtraBold,
    [fonts.serif]: NotoSerif_400Regular,
    [fonts.serifItalic]: NotoSerif_400Regular_Italic,
    [fonts.serifBold]: NotoSerif_700Bold,
    [fonts.hieroglyphs]: hieroglyphFont,
    ...MaterialCommunityIcons.font,
  });
}
