import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LogoMark } from '@/components/ui/LogoMark';
import { Text } from '@/components/ui/Text';
import { AVATAR_SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';

export function AppCard(): ReactElement {
  const { about, common } = useMessages();
  const version = Constants.expoConfig?.version;

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <LogoMark size={AVATAR_SIZES.md} />
        <View>
          <Text variant="section">{common.appName}</Text>
          {version ? <Text variant="caption">{about.version(version)}</Text> : null}
        </View>
      </View>
      <Text variant="small">{about.notice}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
