import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/constants/typography';
import { loadLocalData } from '@/stores/localData';

/** Loads the fonts and the device's data. When a font fails, the system font takes its place. */
export function useIsAppReady(): boolean {
  // An icon has no size until its font has loaded, which would shift the first screen's layout.
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [isLocalDataLoaded, setIsLocalDataLoaded] = useState(false);

  useEffect(() => {
    void loadLocalData().then(() => setIsLocalDataLoaded(true));
  }, []);

  return isLocalDataLoaded && (areFontsLoaded || fontError !== null);
}
