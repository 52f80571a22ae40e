import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { ListRow } from '../../ui/list-row';
import { ReasonSheet } from '../../ui/reason-sheet';
import { SectionHeader } from '../../ui/section-header';
import { useConfirm } from '../../ui/use-confirm';

/** For an editor, below a published program. */
export function TakedownRow({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('programs');
  const { api } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow icon="eye-off-outline" color="danger" title={t('takedown.title')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ReasonSheet
          title={t('takedown.title')}
          hint={t('takedown.reasonHint')}
          submitLabel={t('takedown.confirm')}
          submitReason={(reason) => api.programs.takeDown.call({ concertId, reason })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** For an editor. Renders nothing unless the concert's program has been taken down. */
export function TakedownSection({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('programs');
  const { api } = useServices();
  const confirmAction = useConfirm();
  const reason = useQuery(api.programs.getTakedown.queryOptions({ input: { concertId } })).data?.reason;
  const removeTakedown = useMutation(api.programs.removeTakedown.mutationOptions());
  if (!reason) return null;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('takedown.removeTitle'),
      confirmLabel: t('takedown.remove'),
      isDestructive: false,
    });
    if (isConfirmed) removeTakedown.mutate({ concertId });
  }

  return (
    <>
      <SectionHeader title={t('title')} />
      <ListRow icon="eye-off-outline" title={t('statuses.takenDown')} subtitle={reason} />
      <ListRow icon="lock-open-outline" title={t('takedown.remove')} onPress={confirmRemoval} />
    </>
  );
}
