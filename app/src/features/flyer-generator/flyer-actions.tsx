import { useMutation } from '@tanstack/react-query';
import { FLYER_FILE_PATH, FLYER_REQUEST_TIMEOUT_MS, type FlyerDesign } from '@wind-band/contract/flyer-generator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveFile, useShareFile } from '../../api/use-file-download';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';
import { Column, Row } from '../../ui/layout';
import { useConfirm } from '../../ui/use-confirm';

export function FlyerActions({ flyer }: { flyer: FlyerDesign }): ReactNode {
  const { t } = useTranslation(['flyerGenerator', 'common']);
  const { api, dialogs } = useServices();
  const confirmAction = useConfirm();
  const saveFile = useSaveFile();
  const shareFile = useShareFile();
  const setConcertFlyer = useMutation(
    api.flyerGenerator.setConcertFlyer.mutationOptions({
      context: { timeoutMs: FLYER_REQUEST_TIMEOUT_MS },
      meta: { hasInlineError: true },
      onSuccess: () => dialogs.showToast(t('flyerSet')),
    }),
  );
  const file = {
    path: FLYER_FILE_PATH,
    body: flyer,
    name: `flyer-${flyer.content.date}-${flyer.template}.jpg`,
    mimeType: 'image/jpeg',
  };

  async function confirmReplacement(): Promise<void> {
    const confirmation = {
      title: t('confirmSetFlyer'),
      message: t('confirmSetFlyerMessage'),
      confirmLabel: t('setFlyer'),
      isDestructive: false,
    };
    if (await confirmAction(confirmation)) setConcertFlyer.mutate(flyer);
  }

  return (
    <>
      <Row gap="sm">
        <Column flex={1}>
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('common:save')}
            isPending={saveFile.isPending}
            onPress={() => saveFile.mutate(file)}
          />
        </Column>
        <Column flex={1}>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('common:share')}
            isPending={shareFile.isPending}
            onPress={() => shareFile.mutate(file)}
          />
        </Column>
      </Row>
      <SubmitButton
        label={t('setFlyer')}
        error={setConcertFlyer.error}
        isPending={setConcertFlyer.isPending}
        onPress={confirmReplacement}
      />
    </>
  );
}
