import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { AVATAR_SIZES, type AvatarSize } from '@/constants/sizes';
import { useColors } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const METRICS = {
  md: { iconSize: 'lg', textVariant: 'rowTitle', radius: RADII.control },
  lg: { iconSize: 'lg', textVariant: 'title', radius: RADII.card },
  xl: { iconSize: 'xl', textVariant: 'figure', radius: RADII.sheet },
} as const;

type Props = { tone?: Tone; size?: AvatarSize } & ({ icon: IconName } | { initial: string });

/** An icon on a tinted rounded square, or an initial on a tinted circle. */
export function Avatar({ tone = 'accent', size = 'md', ...content }: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const { iconSize, textVariant, radius } = METRICS[size];
  const shape = {
    width: AVATAR_SIZES[size],
    height: AVATAR_SIZES[size],
    borderRadius: 'icon' in content ? radius : RADII.round,
    backgroundColor: colors[background],
  };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={iconSize} color={foreground} />
      ) : (
        <Text variant={textVariant} color={foreground} allowFontScaling={false}>
          {content.initial}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
