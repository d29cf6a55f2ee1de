import type { ReactElement } from 'react';

import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import type { Action } from './TextButton';

type Props = Action & {
  isSelected?: boolean;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
};

const HIT_SLOP = (SIZES.touchTarget - SIZES.chip) / 2;

export function Chip({
  label,
  onPress,
  isSelected,
  leadingIcon,
  trailingIcon,
  accessibilityLabel,
}: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textBody';
  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leadingIcon && <Icon name={leadingIcon} size="xs" color={color} />}
      <Text
        variant="rowText"
        weight="semiBold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size="xs" color={color} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.chip,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
