import { useQuery } from '@tanstack/react-query';
import type { ModerationStatus, ReportedContent } from '@wind-band/contract/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation, type ScreenProps } from '../../navigation/types';
import { useCloseScreen } from '../../navigation/use-close-screen';
import { useServices } from '../../services-context';
import { SubmitButton } from '../../ui/form/submit-button';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Footer, Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useSetContentStatus } from './hooks';
import { ModeratedContentRow } from './moderated-content-row';

function ReportReview({ content, openReasons }: ReportedContent): ReactNode {
  const { t } = useTranslation('moderation');
  const navigation = useStackNavigation();
  const closeScreen = useCloseScreen();
  const setContentStatus = useSetContentStatus();
  const pendingStatus = setContentStatus.isPending ? setContentStatus.variables.status : undefined;

  function decideReport(status: ModerationStatus): void {
    const input = { kind: content.kind, id: content.id, expectedRevision: content.revision, status };
    setContentStatus.mutate(input, { onSuccess: () => closeScreen() });
  }

  return (
    <>
      <ScrollBody>
        <SectionHeader title={t('reportedContent')} />
        <ModeratedContentRow content={content} />
        <ListRow
          icon="person-outline"
          title={t('reviewAuthor')}
          subtitle={t('reviewAuthorHint')}
          onPress={() => navigation.navigate('ModeratedUser', { userId: content.authorId, kind: content.kind })}
        />
        <SectionHeader title={t('reportReasons')} />
        {openReasons.length === 0 && <ListRow icon="checkmark-circle-outline" title={t('reportClosed')} />}
        {openReasons.map(({ reason, reportCount }) => (
          <ListRow
            key={reason}
            icon="flag-outline"
            title={t(`reasons.${reason}`)}
            trailing={<Text variant="strong">{t('reportCount', { reportCount })}</Text>}
          />
        ))}
      </ScrollBody>
      {openReasons.length > 0 && (
        <Footer>
          <SubmitButton
            label={t(`reportDecisions.${content.status}.uphold`)}
            error={null}
            isPending={pendingStatus === 'hidden'}
            onPress={() => decideReport('hidden')}
            secondaryAction={{
              label: t(`reportDecisions.${content.status}.dismiss`),
              isPending: pendingStatus === 'visible',
              onPress: () => decideReport('visible'),
            }}
          />
        </Footer>
      )}
    </>
  );
}

export function ReportReviewScreen({ route }: ScreenProps<'ReportReview'>): ReactNode {
  const { t } = useTranslation('moderation');
  const { api } = useServices();
  const reportQuery = useQuery(api.moderation.getReport.queryOptions({ input: route.params }));

  return (
    <Screen title={t('reportTitle')}>
      <QueryContent query={reportQuery}>{(report) => <ReportReview {...report} />}</QueryContent>
    </Screen>
  );
}
