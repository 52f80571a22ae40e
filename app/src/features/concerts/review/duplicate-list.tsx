import { useMutation } from '@tanstack/react-query';
import type { Concert, ConcertSubmission } from '@wind-band/contract/concerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { CORNER_RADIUS, useColors } from '../../../ui/theme';
import { useConfirm } from '../../../ui/use-confirm';
import { ConcertRow } from '../concert-row';

interface DuplicateListProps {
  submission: ConcertSubmission;
  duplicates: Concert[];
  onAttached: () => void;
}

/** Offers to accept a photographed flyer for one of `duplicates` instead of listing its concert twice. */
export function DuplicateList({ submission, duplicates, onAttached }: DuplicateListProps): ReactNode {
  const { t } = useTranslation('concerts');
  const { api } = useServices();
  const colors = useColors();
  const navigation = useStackNavigation();
  const confirmAction = useConfirm();
  const attachment = useMutation(api.concerts.attach.mutationOptions({ onSuccess: onAttached }));
  if (duplicates.length === 0) return null;

  async function attachFlyer({ id, title }: Concert): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('review.attachTitle', { title }),
      message: t('review.attachMessage'),
      confirmLabel: t('review.accept'),
      isDestructive: false,
    });
    if (isConfirmed) attachment.mutate({ concertId: submission.id, existingConcertId: id });
  }

  function openConcert({ id, status }: Concert): void {
    navigation.navigate(status === 'published' ? 'ConcertDetail' : 'ConcertEdit', { concertId: id });
  }

  return (
    <Column style={{ overflow: 'hidden', borderWidth: 1, borderRadius: CORNER_RADIUS, borderColor: colors.accent }}>
      <Notice message={t('review.duplicates')} />
      {duplicates.map((concert) => (
        <Column key={concert.id} background="surface">
          {concert.status === 'withdrawn' && <Badge tone="danger" label={t('editor.statuses.withdrawn')} />}
          <ConcertRow concert={concert} onPress={() => openConcert(concert)} />
          {!submission.hasOrganizer && (
            <Button variant="plain" label={t('review.attach')} isDisabled={attachment.isPending} onPress={() => attachFlyer(concert)} />
          )}
        </Column>
      ))}
    </Column>
  );
}
