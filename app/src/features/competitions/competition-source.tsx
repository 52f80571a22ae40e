import type { Competition } from '@wind-band/contract/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useServices } from '../../services-context';
import { ListRow, RowContainer } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';

export function CompetitionSource({
  competition: { sourceNote, sourceUrl, publishedAt },
}: {
  competition: Competition;
}): ReactNode {
  const { t } = useTranslation('competitions');
  const { formatTimestamp } = useFormatters();
  const { links } = useServices();

  return (
    <>
      <SectionHeader title={t('source')} />
      <RowContainer>
        {sourceNote !== '' && <Text>{sourceNote}</Text>}
        {publishedAt !== null && (
          <Text variant="caption">{t('publishedAt', { time: formatTimestamp(publishedAt) })}</Text>
        )}
      </RowContainer>
      {sourceUrl !== null && (
        <ListRow icon="open-outline" title={t('openSource')} onPress={() => links.openUrl(sourceUrl)} />
      )}
    </>
  );
}
