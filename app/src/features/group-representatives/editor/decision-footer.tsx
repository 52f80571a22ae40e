import { useMutation } from '@tanstack/react-query';
import type { ApplicationDetail } from '@wind-band/contract/group-representatives';
import type { GroupSummary } from '@wind-band/contract/groups';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseScreen } from '../../../navigation/use-close-screen';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { SubmitButton } from '../../../ui/form/submit-button';
import { ReasonSheet } from '../../../ui/reason-sheet';
import { Footer } from '../../../ui/screen';
import { useConfirm } from '../../../ui/use-confirm';

interface DecisionFooterProps {
  /** A pending or approved application. */
  application: ApplicationDetail;
  /** The listed group that the editor chose in place of the applicant's unlisted band. */
  assignedGroup: GroupSummary | undefined;
}

export function DecisionFooter({ application, assignedGroup }: DecisionFooterProps): ReactNode {
  const { id: applicationId, applicant, group, status, createdAt } = application;
  const { t } = useTranslation('groupRepresentatives');
  const { api, dialogs } = useServices();
  const closeScreen = useCloseScreen();
  const confirmAction = useConfirm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const decision = status === 'pending' ? 'reject' : 'revoke';

  function finishReview(): void {
    dialogs.showToast(t('review.decided'));
    closeScreen();
  }

  const approveApplication = useMutation(
    api.groupRepresentatives.approve.mutationOptions({ meta: { hasInlineError: true }, onSuccess: finishReview }),
  );

  async function confirmApproval(): Promise<void> {
    const title = t('review.confirmApprove', {
      applicant: applicant.displayName,
      group: (assignedGroup ?? group).name,
    });
    if (await confirmAction({ title, confirmLabel: t('review.approve'), isDestructive: false })) {
      approveApplication.mutate({ applicationId, groupId: assignedGroup?.id, expectedCreatedAt: createdAt });
    }
  }

  return (
    <Footer>
      {status === 'pending' ? (
        <SubmitButton
          label={t('review.approve')}
          error={approveApplication.error}
          isPending={approveApplication.isPending}
          onPress={confirmApproval}
          secondaryAction={{ label: t('review.reject'), onPress: () => setIsSheetOpen(true) }}
        />
      ) : (
        <Button variant="destructive" label={t('review.revoke')} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <ReasonSheet
          title={t(`review.${decision}`)}
          hint={t('review.reasonHint')}
          submitLabel={t(`review.${decision}`)}
          submitReason={(reason) => api.groupRepresentatives[decision].call({ applicationId, reason })}
          onSubmitted={finishReview}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Footer>
  );
}
