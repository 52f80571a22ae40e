import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { FreshQueryContent } from '../../../ui/query-content';
import { Screen } from '../../../ui/screen';
import { useConcertForEditor } from '../hooks';
import { ConcertForm } from './concert-form';

export function ConcertCreationScreen(): ReactNode {
  const { t } = useTranslation('concerts');
  return (
    <Screen title={t('editor.create')}>
      <ConcertForm />
    </Screen>
  );
}

export function ConcertEditScreen({ route }: ScreenProps<'ConcertEdit'>): ReactNode {
  const { t } = useTranslation('concerts');
  const concertQuery = useConcertForEditor(route.params.concertId);
  return (
    <Screen title={t('editor.edit')}>
      <FreshQueryContent query={concertQuery}>{(concert) => <ConcertForm concert={concert} />}</FreshQueryContent>
    </Screen>
  );
}
