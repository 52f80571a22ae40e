import { useMutation } from '@tanstack/react-query';
import { DecisionInput } from '@wind-band/contract/group-representatives';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services-context';
import { SubmitButton } from '../../../ui/form/submit-button';
import { TextField } from '../../../ui/form/text-field';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Sheet, SheetBody } from '../../../ui/sheet';

interface DecisionSheetProps {
  applicationId: string;
  decision: 'reject' | 'revoke';
  onDecided: () => void;
  onClose: () => void;
}

export function DecisionSheet({ applicationId, decision, onDecided, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation('groupRepresentatives');
  const { api } = useServices();
  const form = useSchemaForm(DecisionInput, { applicationId, reason: '' });
  const sendDecision = useMutation(
    api.groupRepresentatives[decision].mutationOptions({ meta: { hasInlineError: true }, onSuccess: onDecided }),
  );

  return (
    <Sheet
      title={t(`review.${decision}`)}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t(`review.${decision}`)}
          error={sendDecision.error}
          isPending={sendDecision.isPending}
          onPress={form.handleSubmit((input) => sendDecision.mutate(input))}
        />
      }
    >
      <SheetBody>
        <TextField
          control={form.control}
          name="reason"
          label={t('review.reason')}
          hint={t('review.reasonHint')}
          multiline
        />
      </SheetBody>
    </Sheet>
  );
}
