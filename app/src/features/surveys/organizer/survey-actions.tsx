import { useMutation } from '@tanstack/react-query';
import { getOrganizerFilePath } from '@wind-band/contract/organizers';
import type { SurveyOverview } from '@wind-band/contract/surveys';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { DestructiveButton } from '../../../ui/destructive-button';
import { FileShareRow } from '../../../ui/file-share-row';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { SavingToggle } from '../../../ui/saving-toggle';
import { useHasPlan } from '../../plans/hooks';

export function SurveyActions({ concertId, overview }: { concertId: string; overview: SurveyOverview }): ReactNode {
  const { t } = useTranslation(['surveys', 'plans']);
  const { api, links, serverUrl } = useServices();
  const navigation = useStackNavigation();
  const canEdit = useHasPlan('concertmaster');
  const hasAnswers = overview.answerCount > 0;
  const planNote = canEdit ? undefined : t('plans:reopeningNeedsPlan');

  return (
    <>
      <ListRow
        icon="clipboard-outline"
        title={t('management.isOpen')}
        subtitle={overview.isConcertPublished ? planNote : t('management.notPublished')}
        trailing={
          <SavingToggle
            label={t('management.isOpen')}
            value={overview.isOpen}
            queryKey={api.surveys.getOverview.key()}
            isDisabled={!canEdit && !overview.isOpen}
            saveValue={(isOpen) => (isOpen ? api.surveys.open : api.surveys.close).call({ concertId })}
          />
        }
      />
      {canEdit && (
        <ListRow
          icon={hasAnswers ? 'lock-closed-outline' : 'create-outline'}
          color={hasAnswers ? 'textSecondary' : undefined}
          title={t('builder.title')}
          subtitle={hasAnswers ? t('management.locked') : undefined}
          onPress={hasAnswers ? undefined : () => navigation.navigate('SurveyBuilder', { concertId })}
        />
      )}
      {overview.isConcertPublished && (
        <ListRow
          icon="share-outline"
          title={t('management.sharePage')}
          onPress={() => links.shareText(`${serverUrl}/concerts/${concertId}/survey`)}
        />
      )}
      {hasAnswers && (
        <FileShareRow
          icon="download-outline"
          title={t('management.exportCsv')}
          file={{
            path: getOrganizerFilePath(concertId, 'survey/answers.csv'),
            name: 'survey-answers.csv',
            mimeType: 'text/csv',
          }}
        />
      )}
    </>
  );
}

export function DeleteAnswersButton({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('surveys');
  const { api } = useServices();
  const deleteAnswers = useMutation(api.surveys.deleteAnswers.mutationOptions());

  return (
    <Column padding="lg">
      <DestructiveButton
        icon="trash-outline"
        label={t('management.deleteAnswers')}
        isPending={deleteAnswers.isPending}
        confirmation={{ title: t('management.deleteAnswersTitle'), message: t('management.deleteAnswersMessage') }}
        onConfirm={() => deleteAnswers.mutate({ concertId })}
      />
    </Column>
  );
}
