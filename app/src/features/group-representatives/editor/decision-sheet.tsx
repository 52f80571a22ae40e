import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services-context';
import { ReasonSheet } from '../../../ui/reason-sheet';

interface DecisionSheetProps {
  applicationId: string;
  decision: 'reject' | 'revoke';
  onDecided: () => void;
  onClose: () => void;
}

export function DecisionSheet({ applicationId, decision, onDecided, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation('groupRepresentatives');
  const { api } = useServices();
  const sendDecision = useMutation(
    api.groupRepresentatives[decision].mutationOptions({ meta: { hasInlineError: true }, onSuccess: onDecided }),
  );

  return (
    <ReasonSheet
      title={t(`review.${decision}`)}
      hint={t('review.reasonHint')}
      submitLabel={t(`review.${decision}`)}
      error={sendDecision.error}
      isPending={sendDecision.isPending}
      onSubmit={(reason) => sendDecision.mutate({ applicationId, reason })}
      onClose={onClose}
    />
  );
}
