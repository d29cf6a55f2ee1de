import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';
import { ICON_SIZES, type IconSize } from '@/constants/sizes';
import { useColors } from '@/contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: IconSize; color?: ColorName };

/** Decorative: the control that contains an icon carries the accessibility label. */
export function Icon({ name, size = 'md', color = 'textSecondary' }: Props): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={ICON_SIZES[size]} color={colors[color]} />;
}
