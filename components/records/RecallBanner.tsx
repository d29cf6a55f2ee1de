import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { joinPhrases } from '@/domain/phrases';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import type { RecallItem } from '@/integrations/api/generated';

const OWN_FIELDS = ['modelName', 'defect', 'hazard', 'remedy'] as const;
// Another product's hazard and remedy would read as advice about this one.
const OTHER_REVISION_FIELDS = ['modelName'] as const;

type Props = { recall: RecallItem; isOtherRevision?: boolean };

export function RecallBanner({ recall, isOtherRevision = false }: Props): ReactElement {
  const messages = useMessages().detail.recall;
  const { formatDate } = useFormatters();
  const openUrl = useOpenUrl();
  const fields = isOtherRevision ? OTHER_REVISION_FIELDS : OWN_FIELDS;
  const values = { ...recall, remedy: recall.remedy ?? messages.missingRemedy };
  return (
    <Banner
      tone={isOtherRevision ? 'warning' : 'danger'}
      icon="warning"
      title={isOtherRevision ? messages.otherRevisionTitle : messages.title}
      message={joinPhrases([
        formatDate(recall.publishDate),
        recall.recallType && messages.types[recall.recallType],
      ])}
      action={{ label: messages.openNotice, onPress: () => openUrl(recall.officialUrl) }}
    >
      <View style={styles.fields}>
        {isOtherRevision && (
          <Text variant="small" color="textBody">
            {messages.otherRevisionMessage}
          </Text>
        )}
        {fields
          .filter((field) => values[field])
          .map((field) => (
            <View key={field}>
              <Text variant="caption" weight="bold" color="textStrong">
                {messages.fields[field]}
              </Text>
              <Text variant="small" color="textBody" selectable>
                {values[field]}
              </Text>
            </View>
          ))}
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.inlineGap, paddingVertical: SPACING.inlineGap },
});
