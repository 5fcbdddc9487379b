import inter400 from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import inter600 from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import inter700 from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import { Asset } from 'expo-asset';
import pretendard700 from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import pretendard400 from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import pretendard600 from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';

import { FONT_FAMILY } from '@/constants/theme';

const FILES = {
  [FONT_FAMILY.en]: { 400: inter400, 600: inter600, 700: inter700 },
  [FONT_FAMILY.ko]: { 400: pretendard400, 600: pretendard600, 700: pretendard700 },
};

/** Declares the fonts that a phone build has embedded. Each loads when it is first drawn. */
export function declareFonts() {
  for (const [family, weights] of Object.entries(FILES)) {
    for (const [weight, file] of Object.entries(weights)) {
      document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { weight }));
    }
  }
}
