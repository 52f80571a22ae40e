import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services-context';
import type { ButtonProps } from '../../../ui/button';
import { useConfirm } from '../../../ui/use-confirm';

/** Returns the props of the button that unpublishes a program after a confirmation. */
export function useUnpublishAction(concertId: string): ButtonProps {
  const { t } = useTranslation('programs');
  const { api, dialogs } = useServices();
  const confirmAction = useConfirm();
  const unpublishProgram = useMutation(
    api.programs.unpublish.mutationOptions({ onSuccess: () => dialogs.showToast(t('builder.unpublished')) }),
  );

  async function confirmUnpublishing(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('builder.unpublishTitle'),
      message: t('builder.unpublishMessage'),
      confirmLabel: t('builder.unpublish'),
      isDestructive: true,
    });
    if (isConfirmed) unpublishProgram.mutate({ concertId });
  }

  return { label: t('builder.unpublish'), isPending: unpublishProgram.isPending, onPress: confirmUnpublishing };
}
