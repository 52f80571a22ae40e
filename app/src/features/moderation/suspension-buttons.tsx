import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';
import { ReasonSheet } from '../../ui/reason-sheet';

export function SuspendButton({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('moderation');
  const { api, dialogs } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="destructive"
        icon="hand-left-outline"
        label={t('suspend')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title={t('suspend')}
          hint={t('suspendHint')}
          submitLabel={t('suspend')}
          submitReason={(reason) => api.moderation.suspendUser.call({ userId, reason })}
          onSubmitted={() => dialogs.showToast(t('suspended'))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function LiftSuspensionButton({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('moderation');
  const { api, dialogs } = useServices();
  const liftSuspension = useMutation(
    api.moderation.liftSuspension.mutationOptions({
      meta: { hasInlineError: true, invalidates: 'personal' },
      onSuccess: () => dialogs.showToast(t('suspensionLifted')),
    }),
  );

  return (
    <SubmitButton
      variant="secondary"
      label={t('liftSuspension')}
      error={liftSuspension.error}
      isPending={liftSuspension.isPending}
      onPress={() => liftSuspension.mutate({ userId })}
    />
  );
}
