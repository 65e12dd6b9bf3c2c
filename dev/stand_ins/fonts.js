import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const FONT_FACES = [
    ['Inter', '400', Inter_400Regular],
    ['Inter', '500', Inter_500Medium],
    ['Inter', '600', Inter_600SemiBold],
    ['Inter', '700', Inter_700Bold],
    ['JetBrains Mono', '400', JetBrainsMono_400Regular],
    ['MaterialDesignIcons', '400', MaterialDesignIcons],
];

/** Loads the fonts that the phone build embeds. */
export async function loadFonts() {
    const faces = FONT_FACES.map(
        ([family, weight, url]) => new FontFace(family, `url("${url}")`, { weight }),
    );
    faces.forEach((face) => document.fonts.add(face));
    await Promise.all(faces.map((face) => face.load()));
}
