import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { DividedCard } from '@/components/ui/DividedCard';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { useClearLocalData } from '@/hooks/useClearLocalData';

export function PrivacySection(): ReactElement {
  const { privacy, clearData } = useMessages().about;
  const clearLocalData = useClearLocalData();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SectionHeader title={privacy.title} />
      <DividedCard>
        <View style={styles.statement}>
          <Text weight="bold" color="textStrong">
            {privacy.summary}
          </Text>
          <Text variant="small">{privacy.details}</Text>
        </View>
        <Pressable onPress={() => setIsConfirming(true)} style={styles.action}>
          <Icon name="trash-outline" color="danger" />
          <Text weight="semiBold" color="danger" style={styles.actionLabel}>
            {clearData.action}
          </Text>
        </Pressable>
      </DividedCard>
      <ConfirmationSheet
        isVisible={isConfirming}
        title={clearData.title}
        message={clearData.message}
        confirmLabel={clearData.confirm}
        onConfirm={() => {
          setIsConfirming(false);
          void clearLocalData();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  statement: { gap: SPACING.xs, padding: SPACING.lg },
  action: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
  actionLabel: { flex: 1 },
});
