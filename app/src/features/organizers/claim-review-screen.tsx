import { useMutation, useQuery } from '@tanstack/react-query';
import type { Claim } from '@wind-band/contract/organizers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { useCloseScreen } from '../../navigation/use-close-screen';
import { useServices } from '../../services-context';
import { SubmitButton } from '../../ui/form/submit-button';
import { ListRow, RowContainer } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { QueryContent } from '../../ui/query-content';
import { ReasonSheet } from '../../ui/reason-sheet';
import { Footer, Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { ConcertRow } from '../concerts/concert-row';

function DecisionButtons({ claim }: { claim: Claim }): ReactNode {
  const { t } = useTranslation('organizers');
  const { api, dialogs } = useServices();
  const closeScreen = useCloseScreen();
  const confirmAction = useConfirm();
  const [isRejecting, setIsRejecting] = useState(false);

  function finishReview(toastTitle: string): void {
    dialogs.showToast(toastTitle);
    closeScreen();
  }

  const approveClaim = useMutation(
    api.organizers.approveClaim.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess: () => finishReview(t('review.approved')),
    }),
  );

  async function confirmApproval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('review.approveTitle', { name: claim.claimantName }),
      message: t(claim.currentOrganizer === null ? 'review.approveMessage' : 'review.transferMessage'),
      confirmLabel: t('review.approve'),
      isDestructive: false,
    });
    if (isConfirmed) approveClaim.mutate({ claimId: claim.id });
  }

  return (
    <>
      <SubmitButton
        label={t('review.approve')}
        error={approveClaim.error}
        isPending={approveClaim.isPending}
        onPress={confirmApproval}
        secondaryAction={{ label: t('review.reject'), onPress: () => setIsRejecting(true) }}
      />
      {isRejecting && (
        <ReasonSheet
          title={t('review.reject')}
          hint={t('review.reasonHint')}
          submitLabel={t('review.reject')}
          submitReason={(reason) => api.organizers.rejectClaim.call({ claimId: claim.id, reason })}
          onSubmitted={() => finishReview(t('review.rejected'))}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}

export function ClaimReviewScreen({ navigation, route }: ScreenProps<'ClaimReview'>): ReactNode {
  const { t } = useTranslation('organizers');
  const { api } = useServices();
  const { formatTimestamp } = useFormatters();
  const claimQuery = useQuery(api.organizers.getClaim.queryOptions({ input: route.params }));

  return (
    <Screen title={t('review.title')}>
      <QueryContent query={claimQuery}>
        {(claim) => (
          <>
            <ScrollBody>
              <ConcertRow
                concert={claim.concert}
                onPress={() => navigation.navigate('ConcertDetail', { concertId: claim.concert.id })}
              />
              <SectionHeader title={t('review.claimant')} />
              <ListRow icon="person-outline" title={claim.claimantName} subtitle={claim.claimantEmail ?? undefined} />
              <SectionHeader title={t('claim.note')} />
              <RowContainer>
                <Text selectable>{claim.note}</Text>
                <Text variant="caption">{formatTimestamp(claim.createdAt)}</Text>
              </RowContainer>
              {claim.status === 'pending' && claim.currentOrganizer !== null && (
                <>
                  <SectionHeader title={t('review.currentOrganizer')} />
                  <ListRow
                    icon="flag-outline"
                    title={claim.currentOrganizer.displayName}
                    subtitle={claim.currentOrganizer.email ?? undefined}
                  />
                </>
              )}
            </ScrollBody>
            <Footer>
              {claim.status === 'pending' ? (
                <DecisionButtons claim={claim} />
              ) : (
                <Notice message={t('errors.CLAIM_ALREADY_REVIEWED')} />
              )}
            </Footer>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
