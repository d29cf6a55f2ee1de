import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SOURCE_SITE_URLS, SOURCES } from '@/constants/sources';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { useOpenUrl } from '@/hooks/useOpenUrl';

/** Links to both agencies' own search. */
export function AgencyLinks(): ReactElement {
  const { common } = useMessages();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.links}>
      {SOURCES.map((source) => (
        <Button
          key={source}
          variant="secondary"
          size="md"
          label={common.agencies[source]}
          trailingIcon="open-outline"
          onPress={() => openUrl(SOURCE_SITE_URLS[source])}
          style={styles.link}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.cardGap, marginTop: SPACING.md },
  link: { flexGrow: 1, maxWidth: '100%' },
});
