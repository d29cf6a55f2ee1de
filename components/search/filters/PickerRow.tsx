import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';

type Props = { title: string; selection: string | undefined; onPress: () => void };

export function PickerRow({ title, selection, onPress }: Props): ReactElement {
  const { common } = useMessages();
  return (
    <Pressable onPress={onPress} style={styles.row}>
      <Text weight="semiBold">{title}</Text>
      <Text
        align="right"
        color={selection ? 'accent' : 'textSecondary'}
        weight={selection ? 'semiBold' : 'regular'}
        style={styles.selection}
      >
        {selection ?? common.all}
      </Text>
      <Icon name="chevron-forward" size="sm" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: SIZES.button },
  selection: { flex: 1 },
});
