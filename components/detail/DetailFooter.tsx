import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { useOpenUrl } from '@/hooks/useOpenUrl';

export function DetailFooter({ officialUrl }: { officialUrl: string }): ReactElement {
  const { common, detail } = useMessages();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.footer}>
      <Button
        label={detail.openOfficialRecord}
        trailingIcon="open-outline"
        onPress={() => openUrl(officialUrl)}
      />
      <Text variant="caption" align="center">
        {common.notice}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.lg, marginTop: SPACING.sectionGap } });
