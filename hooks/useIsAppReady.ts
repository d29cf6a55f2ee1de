import Ionicons from '@expo/vector-icons/Ionicons';
import { type FontSource, useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/constants/typography';
import { loadLocalData } from '@/stores/localData';

/** True once every font of `fonts` has loaded, or as soon as one has failed. */
function useAreFontsSettled(fonts: Record<string, FontSource>): boolean {
  const [areLoaded, error] = useFonts(fonts);
  return areLoaded || error !== null;
}

/** Loads the fonts and the device's data. Text falls back to the system font when its own fails. */
export function useIsAppReady(): boolean {
  const areTextFontsSettled = useAreFontsSettled(FONT_ASSETS);
  // An icon has no size until its font has loaded, which would shift the first screen's layout.
  // It loads separately, so that its failure does not end the wait for the text fonts.
  const isIconFontSettled = useAreFontsSettled(Ionicons.font);
  const [isLocalDataLoaded, setIsLocalDataLoaded] = useState(false);

  useEffect(() => {
    void loadLocalData().then(() => setIsLocalDataLoaded(true));
  }, []);

  return isLocalDataLoaded && areTextFontsSettled && isIconFontSettled;
}
