import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';

type Props = { label: string; value: string | null; onPress?: () => void };

export function FactRow({ label, value, onPress }: Props): ReactElement {
  const messages = useMessages();
  const valueColor = onPress ? 'accent' : 'textStrong';
  const content = (
    <>
      <Text variant="rowText" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text
        variant="rowText"
        weight={value ? 'semiBold' : 'regular'}
        color={value ? valueColor : 'textSecondary'}
        align="right"
        style={styles.value}
      >
        {value || messages.detail.missingValue}
      </Text>
    </>
  );
  return onPress ? (
    <Pressable accessibilityRole="link" onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size="xs" color="accent" />
    </Pressable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.md,
  },
  label: { alignSelf: 'flex-start', maxWidth: '50%', marginRight: SPACING.md },
  value: { flex: 1 },
});
