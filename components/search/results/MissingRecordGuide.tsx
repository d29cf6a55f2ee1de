import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SOURCE_SITE_URLS, SOURCES } from '@/constants/sources';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { useOpenUrl } from '@/hooks/useOpenUrl';

/** Says why a record can be missing, and links to both agencies' own search. */
export function MissingRecordGuide(): ReactElement {
  const { common, search } = useMessages();
  const openUrl = useOpenUrl();
  return (
    <>
      <Banner
        icon="information-circle"
        title={search.empty.missingTitle}
        message={search.empty.missingMessage}
      />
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
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.cardGap, marginTop: SPACING.md },
  link: { flexGrow: 1, maxWidth: '100%' },
});
