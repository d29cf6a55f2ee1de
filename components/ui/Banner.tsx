import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { useColors } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';

type Props = {
  tone?: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  /** Extra content between the message and the action. */
  children?: ReactNode;
};

export function Banner({
  tone = 'neutral',
  icon,
  title,
  message,
  action,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <Text variant="rowText" weight="bold" color={foreground}>
          {title}
        </Text>
        {message ? (
          <Text variant="small" color="textBody">
            {message}
          </Text>
        ) : null}
        {children}
        {action && <TextButton {...action} color={tone === 'neutral' ? 'accent' : foreground} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.rowPadding,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
  content: { flex: 1, gap: SPACING.xxs },
});
