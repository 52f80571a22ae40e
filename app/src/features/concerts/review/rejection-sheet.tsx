import { useMutation } from '@tanstack/react-query';
import { ConcertRejection } from '@wind-band/contract/concerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services-context';
import { SubmitButton } from '../../../ui/form/submit-button';
import { TextField } from '../../../ui/form/text-field';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Sheet, SheetBody } from '../../../ui/sheet';

interface RejectionSheetProps {
  concertId: string;
  onRejected: () => void;
  onClose: () => void;
}

export function RejectionSheet({ concertId, onRejected, onClose }: RejectionSheetProps): ReactNode {
  const { t } = useTranslation('concerts');
  const { api } = useServices();
  const form = useSchemaForm(ConcertRejection, { reason: '' });
  const rejection = useMutation(
    api.concerts.reject.mutationOptions({ meta: { hasInlineError: true }, onSuccess: onRejected }),
  );

  const footer = (
    <SubmitButton
      label={t('review.reject')}
      error={rejection.error}
      isPending={rejection.isPending}
      onPress={form.handleSubmit(({ reason }) => rejection.mutate({ concertId, reason }))}
    />
  );

  return (
    <Sheet title={t('review.reject')} onClose={onClose} footer={footer}>
      <SheetBody>
        <TextField
          control={form.control}
          name="reason"
          label={t('review.reason')}
          hint={t('review.reasonHint')}
          multiline
          autoFocus
        />
      </SheetBody>
    </Sheet>
  );
}
