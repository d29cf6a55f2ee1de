import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIZES } from '@/constants/sizes';
import { useColors } from '@/contexts/ThemeContext';

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={{ height: SIZES.border, backgroundColor: colors.border }} />;
}
