import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useMessages } from '@/contexts/LanguageContext';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';
import { useFieldStyles } from './useFieldStyles';

type Props = Omit<TextInputProps, 'style'> & {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ style, ...inputProps }: Props): ReactElement {
  const styles = useFieldStyles();
  const messages = useMessages();
  const hasText = inputProps.value !== '';
  return (
    <View style={[styles.field, style]}>
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        accessibilityLabel={inputProps.placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        // A style that changed with the text would restyle a Hangul syllable mid-composition.
        style={styles.input}
        {...inputProps}
      />
      {hasText && (
        <IconButton
          icon="close-circle"
          size="md"
          color="textSecondary"
          label={messages.common.clearText}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
