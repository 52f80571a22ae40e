import type { Concert } from '@wind-band/contract/concerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/types';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { CORNER_RADIUS, useColors } from '../../../ui/theme';
import { useConfirm } from '../../../ui/use-confirm';
import { ConcertRow } from '../concert-row';

interface DuplicateListProps {
  duplicates: Concert[];
  isAttaching: boolean;
  /** Undefined for an organizer's concert, which cannot be attached. */
  onAttach: ((existingConcertId: string) => void) | undefined;
}

/** Offers to accept a photographed flyer for one of `duplicates` instead of listing its concert twice. */
export function DuplicateList({ duplicates, isAttaching, onAttach }: DuplicateListProps): ReactNode {
  const { t } = useTranslation('concerts');
  const colors = useColors();
  const navigation = useStackNavigation();
  const confirmAction = useConfirm();
  if (duplicates.length === 0) return null;

  async function confirmAttachment({ id, title }: Concert): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('review.attachTitle', { title }),
      message: t('review.attachMessage'),
      confirmLabel: t('review.accept'),
      isDestructive: false,
    });
    if (isConfirmed) onAttach?.(id);
  }

  function openConcert({ id, status }: Concert): void {
    navigation.navigate(status === 'published' ? 'ConcertDetail' : 'ConcertEdit', { concertId: id });
  }

  return (
    <Column style={{ overflow: 'hidden', borderWidth: 1, borderRadius: CORNER_RADIUS, borderColor: colors.accent }}>
      <Notice message={t('review.duplicates')} />
      {duplicates.map((concert) => (
        <Column key={concert.id} background="surface">
          <ConcertRow concert={concert} onPress={() => openConcert(concert)}>
            {concert.status === 'withdrawn' && (
              <Text variant="label" color="danger">
                {t('editor.statuses.withdrawn')}
              </Text>
            )}
          </ConcertRow>
          {onAttach !== undefined && (
            <Button
              variant="plain"
              label={t('review.attach')}
              isDisabled={isAttaching}
              onPress={() => confirmAttachment(concert)}
            />
          )}
        </Column>
      ))}
    </Column>
  );
}
