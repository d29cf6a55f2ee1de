import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useFieldStyles } from './useFieldStyles';

type Props = { placeholder: string; onPress: () => void };

export function SearchFieldButton({ placeholder, onPress }: Props): ReactElement {
  const styles = useFieldStyles();
  return (
    <Pressable onPress={onPress} style={styles.field}>
      <Icon name="search-outline" />
      <Text
        variant="rowTitle"
        weight="regular"
        color="textSecondary"
        numberOfLines={1}
        style={styles.placeholder}
      >
        {placeholder}
      </Text>
    </Pressable>
  );
}
