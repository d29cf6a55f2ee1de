import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { FONT_FAMILIES, MAX_FONT_SCALES, TEXT_VARIANTS } from '@/constants/typography';
import { createThemedStyles, useActiveColorScheme, useColors } from '@/contexts/ThemeContext';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  return (
    <NativeTextInput
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALES.content}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    padding: 0,
    // The field around the input draws its only border.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.rowTitle.fontSize,
    color: colors.textStrong,
  },
}));
