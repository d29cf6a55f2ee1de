import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Pressable } from './Pressable';
import { Text } from './Text';

const VARIANTS = {
  underline: { textVariant: 'body', selectedColor: 'accent' },
  filled: { textVariant: 'rowText', selectedColor: 'onFill' },
} as const;

type Props<Value> = {
  variant?: keyof typeof VARIANTS;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
};

export function Segments<Value>({
  variant = 'underline',
  options,
  value,
  onChange,
  accessibilityLabel,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const { textVariant, selectedColor } = VARIANTS[variant];
  return (
    <View
      accessibilityRole="tablist"
      accessibilityLabel={accessibilityLabel}
      style={styles[`${variant}Track`]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            accessibilityRole="tab"
            aria-selected={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            style={[styles[`${variant}Segment`], isSelected && styles[`${variant}Selected`]]}
          >
            <Text
              variant={textVariant}
              weight="semiBold"
              color={isSelected ? selectedColor : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALES.control}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  underlineTrack: {
    flexDirection: 'row',
    borderBottomWidth: SIZES.border,
    borderColor: colors.border,
  },
  underlineSegment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    marginBottom: -SIZES.border,
    borderBottomWidth: SIZES.indicator,
    borderColor: 'transparent',
  },
  underlineSelected: { borderColor: colors.accent },
  filledTrack: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  filledSegment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SIZES.control - 2 * SPACING.xs,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.chip,
  },
  filledSelected: { backgroundColor: colors.accentFill },
}));
