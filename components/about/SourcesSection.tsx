import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { DividedCard } from '@/components/ui/DividedCard';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SOURCE_SITE_URLS, SOURCE_TONES, SOURCES } from '@/constants/sources';
import { SPACING } from '@/constants/spacing';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { joinLines } from '@/domain/phrases';
import { useHome } from '@/hooks/useHome';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import type { Source, SourceSummary } from '@/integrations/api/generated';

const SOURCE_ICONS = { RRA: 'radio-outline', KC: 'shield-checkmark-outline' } as const;

export function SourcesSection(): ReactElement {
  const messages = useMessages().about.sources;
  const summaries = useHome().home?.payload.sources;

  return (
    <>
      <SectionHeader title={messages.title} />
      <DividedCard>
        {SOURCES.map((source) => (
          <SourceRow
            key={source}
            source={source}
            summary={summaries?.find((summary) => summary.source === source)}
          />
        ))}
      </DividedCard>
      <Text variant="caption" style={styles.note}>
        {messages.categoryNote}
      </Text>
    </>
  );
}

function SourceRow({ source, summary }: { source: Source; summary?: SourceSummary }): ReactElement {
  const { about, common } = useMessages();
  const { formatDate, formatMonthDayTime } = useFormatters();
  const openUrl = useOpenUrl();
  const dates =
    summary &&
    joinLines([
      summary.firstCertDate && about.sources.since(formatDate(summary.firstCertDate)),
      summary.lastUpdatedAt && about.sources.updatedAt(formatMonthDayTime(summary.lastUpdatedAt)),
    ]);

  return (
    <Pressable
      accessibilityRole="link"
      accessibilityHint={about.sources.openSite}
      onPress={() => openUrl(SOURCE_SITE_URLS[source])}
      style={styles.row}
    >
      <Avatar icon={SOURCE_ICONS[source]} tone={SOURCE_TONES[source]} />
      <View style={styles.details}>
        <View style={styles.heading}>
          <Text weight="bold" color="textStrong" style={styles.name}>
            {`${common.agencies[source]} (${source})`}
          </Text>
          <Icon name="open-outline" size="sm" />
        </View>
        <Text variant="small" color="textBody">
          {about.sources.coverage[source]}
        </Text>
        <Text variant="caption">{about.sources.exclusions[source]}</Text>
        {dates ? <Text variant="caption">{dates}</Text> : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.rowPadding },
  details: { flex: 1, gap: SPACING.xxs },
  heading: { flexDirection: 'row', gap: SPACING.sm },
  name: { flex: 1 },
  note: { marginTop: SPACING.sm, marginHorizontal: SPACING.xxs },
});
