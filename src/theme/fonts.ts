// Each font is imported from its own module, because a package's index bundles all of its fonts.
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { Nunito_900Black } from "@expo-google-fonts/nunito/900Black";

export const fontAssets = {
  Nunito_600SemiBold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  Nunito_900Black,
  ...MaterialCommunityIcons.font,
};
