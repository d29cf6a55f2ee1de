import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useColors } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import type { Action } from './TextButton';

const VARIANTS = {
  primary: { foreground: 'onFill', background: 'accentFill' },
  secondary: { foreground: 'textBody', background: 'inset' },
  danger: { foreground: 'onFill', background: 'dangerFill' },
} as const;

type Props = Action & {
  variant?: keyof typeof VARIANTS;
  size?: 'md' | 'lg';
  trailingIcon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'lg',
  trailingIcon,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Pressable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
    >
      <Text
        variant={size === 'lg' ? 'rowTitle' : 'body'}
        weight="semiBold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size="sm" color={foreground} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.inlineGap,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  md: { minHeight: SIZES.control, paddingHorizontal: SPACING.lg },
  lg: { minHeight: SIZES.button, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1 },
});
