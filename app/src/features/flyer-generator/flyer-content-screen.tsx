import { useQuery } from '@tanstack/react-query';
import { FlyerContent, MAX_FLYER_LINE_COUNT, MAX_FLYER_PIECE_COUNT } from '@wind-band/contract/flyer-generator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation, type ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { DateField } from '../../ui/form/date-field';
import { useDraftStorage } from '../../ui/form/draft-storage';
import { FormBody } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { TimeField } from '../../ui/form/time-field';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { FreshQueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { useHasPlan } from '../plans/hooks';
import { UpgradePrompt } from '../plans/upgrade-prompt';

function pickEditedFields(content: FlyerContent, defaultContent: FlyerContent): Partial<FlyerContent> {
  const defaultValues: Record<string, unknown> = defaultContent;
  return Object.fromEntries(Object.entries(content).filter(([name, value]) => value !== defaultValues[name]));
}

interface FlyerContentFormProps {
  concertId: string;
  defaultContent: FlyerContent;
}

function FlyerContentForm({ concertId, defaultContent }: FlyerContentFormProps): ReactNode {
  const { t } = useTranslation('flyerGenerator');
  const navigation = useStackNavigation();
  // Edited fields are kept for the next flyer. The others follow the concert and its program.
  const editedFields = useDraftStorage<Partial<FlyerContent>>(`flyer-edits:${concertId}`);
  const form = useSchemaForm(FlyerContent, { ...defaultContent, ...editedFields.read() });
  const { control } = form;
  useFormDraft(`flyer-generator:${concertId}`, form);

  function openDesign(content: FlyerContent): void {
    editedFields.write(pickEditedFields(content, defaultContent));
    form.reset(content);
    navigation.navigate('FlyerDesign', { concertId, content });
  }

  return (
    <FormBody
      footer={
        <SubmitButton
          label={t('chooseDesign')}
          error={null}
          hasFieldErrors={Object.keys(form.formState.errors).length > 0}
          onPress={form.handleSubmit(openDesign)}
        />
      }
    >
      <TextField control={control} name="groupName" label={t('fields.groupName')} />
      <TextField control={control} name="title" label={t('fields.title')} />
      <TextField control={control} name="subtitle" label={t('fields.subtitle')} />
      <DateField control={control} name="date" label={t('fields.date')} />
      <TimeField control={control} name="doorsTime" label={t('fields.doorsTime')} />
      <TimeField control={control} name="startTime" label={t('fields.startTime')} />
      <TextField control={control} name="venue" label={t('fields.venue')} />
      <TextField control={control} name="admissionNote" label={t('fields.admissionNote')} />
      <TextField
        control={control}
        name="pieces"
        label={t('fields.pieces')}
        hint={t('piecesHint', { limit: MAX_FLYER_PIECE_COUNT })}
        multiline
      />
      <TextField
        control={control}
        name="note"
        label={t('fields.note')}
        hint={t('noteHint', { limit: MAX_FLYER_LINE_COUNT })}
        multiline
      />
    </FormBody>
  );
}

export function FlyerContentScreen({ route }: ScreenProps<'FlyerGenerator'>): ReactNode {
  const { concertId } = route.params;
  const { t } = useTranslation('flyerGenerator');
  const { api } = useServices();
  const hasOrganizerPlan = useHasPlan('concertmaster');
  const setupQuery = useQuery(api.flyerGenerator.getSetup.queryOptions({ input: { concertId }, staleTime: 0 }));

  return (
    <Screen title={t('title')}>
      {hasOrganizerPlan ? (
        <FreshQueryContent query={setupQuery}>
          {({ content }) => <FlyerContentForm concertId={concertId} defaultContent={content} />}
        </FreshQueryContent>
      ) : (
        <UpgradePrompt minPlan="concertmaster" />
      )}
    </Screen>
  );
}
