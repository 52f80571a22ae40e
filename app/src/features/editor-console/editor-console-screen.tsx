import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { SectionHeader } from '../../ui/section-header';
import { Sheet } from '../../ui/sheet';
import { EmptyState } from '../../ui/states';
import { useIsEditor } from '../account/hooks';
import { GroupCreationForm } from '../groups/group-creation-form';

export function EditorConsoleScreen({ navigation }: ScreenProps<'EditorConsole'>): ReactNode {
  const { t } = useTranslation(['editorConsole', 'competitionEditor', 'errors', 'groups']);
  const isEditor = useIsEditor();
  const [isCreatingGroup, setIsCreatingGroup] = useState(false);

  if (!isEditor) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon="lock-closed-outline" title={t('errors:EDITOR_REQUIRED')} />
      </Screen>
    );
  }

  return (
    <Screen title={t('title')}>
      <ScrollBody>
        <SectionHeader title={t('results')} />
        <ListRow
          icon="add-circle-outline"
          title={t('competitionEditor:create')}
          onPress={() => navigation.navigate('CompetitionCreation')}
        />
        <ListRow
          icon="list-outline"
          title={t('competitionEditor:listTitle')}
          onPress={() => navigation.navigate('EditorCompetitionList')}
        />
        <SectionHeader title={t('groups')} />
        <ListRow icon="people-outline" title={t('groups:create')} onPress={() => setIsCreatingGroup(true)} />
      </ScrollBody>
      {isCreatingGroup && (
        <Sheet title={t('groups:create')} height="full" onClose={() => setIsCreatingGroup(false)}>
          <GroupCreationForm onCreated={() => setIsCreatingGroup(false)} />
        </Sheet>
      )}
    </Screen>
  );
}
