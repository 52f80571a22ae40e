import { useMutation } from '@tanstack/react-query';
import { getOrganizerFilePath } from '@wind-band/contract/organizers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { DestructiveButton } from '../../ui/destructive-button';
import { FileShareRow } from '../../ui/file-share-row';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { getConcertPageUrl } from '../concerts/concert-links';

/** What an organizer can do with a published concert, with or without a plan. */
export function ListingRows({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('organizerTools');
  const { api, links, serverUrl } = useServices();
  const withdrawConcert = useMutation(api.organizers.withdrawConcert.mutationOptions());
  const pageUrl = getConcertPageUrl(serverUrl, concertId);

  return (
    <>
      <SectionHeader title={t('sharing.title')} />
      <ListRow
        icon="share-outline"
        title={t('sharing.share')}
        subtitle={t('sharing.shareHint')}
        onPress={() => links.shareText(pageUrl)}
      />
      <FileShareRow
        icon="qr-code-outline"
        title={t('sharing.poster')}
        subtitle={t('sharing.posterHint')}
        file={{
          path: getOrganizerFilePath(concertId, 'poster.pdf'),
          name: 'concert-qr-code.pdf',
          mimeType: 'application/pdf',
        }}
      />
      <ListRow icon="globe-outline" title={t('sharing.openPage')} onPress={() => links.openUrl(pageUrl)} />
      <Column padding="lg">
        <DestructiveButton
          icon="eye-off-outline"
          label={t('withdrawal.confirm')}
          isPending={withdrawConcert.isPending}
          confirmation={{ title: t('withdrawal.title'), message: t('withdrawal.message') }}
          onConfirm={() => withdrawConcert.mutate({ concertId })}
        />
      </Column>
    </>
  );
}
