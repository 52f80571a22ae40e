import { useMutation, useQuery } from '@tanstack/react-query';
import type { DeletionImpact } from '@wind-band/contract/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { SubmitButton } from '../../ui/form/submit-button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { FreshQueryContent } from '../../ui/query-content';
import { Footer, Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { SectionHeader } from '../../ui/section-header';
import { useConfirm } from '../../ui/use-confirm';
import { useClearLocalAccount, useHasSession, useIsSignedIn } from '../auth/hooks';

function DeletionSummary({ role, impact }: { role: 'user' | 'guest'; impact: DeletionImpact }): ReactNode {
  const { t } = useTranslation('account');
  return (
    <ScrollBody>
      {role === 'user' && (
        <Column gap="sm" padding="lg">
          {impact.organizedConcertCount > 0 && (
            <Notice tone="danger" message={t('deletion.organizerWarning', { count: impact.organizedConcertCount })} />
          )}
          <Notice message={t('deletion.subscriptionNotice')} />
        </Column>
      )}
      <SectionHeader title={t('deletion.removedHeading')} />
      {t(`deletion.${role}.removed`, { returnObjects: true }).map((description) => (
        <ListRow key={description} title={description} />
      ))}
      {role === 'user' && (
        <>
          <SectionHeader title={t('deletion.keptHeading')} />
          <ListRow title={t('deletion.kept')} />
        </>
      )}
    </ScrollBody>
  );
}

export function AccountDeletionScreen({ navigation }: ScreenProps<'AccountDeletion'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { api, dialogs } = useServices();
  const confirmAction = useConfirm();
  const clearLocalAccount = useClearLocalAccount();
  const role = useIsSignedIn() ? 'user' : 'guest';
  const impactQuery = useQuery(api.account.getDeletionImpact.queryOptions({ staleTime: 0, enabled: useHasSession() }));
  const deleteAccount = useMutation({
    mutationFn: () => api.account.remove.call(),
    meta: { hasInlineError: true },
    onSuccess() {
      navigation.popToTop();
      clearLocalAccount();
      dialogs.showToast(t('deletion.deleted'));
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`deletion.${role}.confirmTitle`),
      message: t('deletion.irreversible'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <Screen title={t(`deletion.${role}.title`)}>
      <FreshQueryContent query={impactQuery}>
        {(impact) => (
          <>
            <DeletionSummary role={role} impact={impact} />
            <Footer>
              <SubmitButton
                variant="destructive"
                icon="trash-outline"
                label={t(`deletion.${role}.title`)}
                error={deleteAccount.error}
                isPending={deleteAccount.isPending}
                onPress={confirmDeletion}
              />
            </Footer>
          </>
        )}
      </FreshQueryContent>
    </Screen>
  );
}
