import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SIZES, type IconSize } from '@/constants/sizes';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined';
  size?: IconSize;
  color?: ColorName;
  isSelected?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'lg',
  color = 'textStrong',
  isSelected,
  isDisabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      accessibilityLabel={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'outlined' && [styles.outlined, isSelected && styles.selected],
      ]}
    >
      <Icon name={icon} size={size} color={isSelected ? 'accent' : color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    width: SIZES.control,
    height: SIZES.control,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
}));
