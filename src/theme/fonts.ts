import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';

/** One family per weight: Android does not select a custom font's weights by `fontWeight`. */
export const FONTS = { Lexend_400Regular, Lexend_500Medium, Lexend_600SemiBold };
