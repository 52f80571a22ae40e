import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { SegmentedTabs } from '../../ui/segmented-tabs';
import { DetailsTab } from './details-tab';
import { EMPTY_FORM_VALUES, ImportFormValues } from './form-values';
import { ReviewTab } from './review-tab';
import { TextTab } from './text-tab';

export function ResultImportScreen({ route }: ScreenProps<'ResultImport'>): ReactNode {
  const { competitionId } = route.params;
  const { t } = useTranslation(['resultImport', 'competitionEditor']);
  const form = useSchemaForm(ImportFormValues, EMPTY_FORM_VALUES);
  const { closeForm } = useFormDraft(`result-import:${competitionId ?? 'new'}`, form);
  const isRead = useWatch({ control: form.control, name: 'reading' }) !== null;
  const [selectedTab, setSelectedTab] = useState<'text' | 'details' | 'review'>('review');
  const tab = isRead ? selectedTab : 'text';
  const showReview = (): void => setSelectedTab('review');

  return (
    <Screen title={t('title')}>
      <FormProvider {...form}>
        {isRead && (
          <SegmentedTabs
            value={tab}
            onChange={setSelectedTab}
            options={[
              { value: 'text', label: t('textTab') },
              { value: 'details', label: t('competitionEditor:detailsTab') },
              { value: 'review', label: t('reviewTab') },
            ]}
          />
        )}
        {tab === 'text' && <TextTab competitionId={competitionId} onRead={showReview} />}
        {tab === 'details' && <DetailsTab competitionId={competitionId} onDone={showReview} />}
        {tab === 'review' && (
          <ReviewTab
            onEditDetails={() => setSelectedTab('details')}
            onPublished={() => closeForm(t('competitionEditor:published'))}
          />
        )}
      </FormProvider>
    </Screen>
  );
}
