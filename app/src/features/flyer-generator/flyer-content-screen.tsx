import { useQuery } from '@tanstack/react-query';
import { MAX_FLYER_LINE_COUNT, MAX_FLYER_PIECE_COUNT, type FlyerContent } from '@wind-band/contract/flyer-generator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation, type ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { DateField } from '../../ui/form/date-field';
import { FormBody } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { TimeField } from '../../ui/form/time-field';
import { FreshQueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { useConfirmDiscard } from '../../ui/use-confirm';
import { useHasPlan } from '../plans/hooks';
import { UpgradePrompt } from '../plans/upgrade-prompt';
import { useFlyerForm } from './use-flyer-form';

interface FlyerContentFormProps {
  concertId: string;
  defaultContent: FlyerContent;
}

function FlyerContentForm({ concertId, defaultContent }: FlyerContentFormProps): ReactNode {
  const { t } = useTranslation('flyerGenerator');
  const navigation = useStackNavigation();
  const confirmDiscard = useConfirmDiscard();
  const form = useFlyerForm(concertId, defaultContent);
  const { control } = form;
  const lineCountHint = t('lineCountHint', { limit: MAX_FLYER_LINE_COUNT });

  async function discardEdits(): Promise<void> {
    if (await confirmDiscard()) form.reset(defaultContent);
  }

  return (
    <FormBody
      footer={
        <SubmitButton
          label={t('chooseDesign')}
          error={null}
          fieldErrors={form.formState.errors}
          onPress={form.handleSubmit((content) => navigation.navigate('FlyerDesign', { concertId, content }))}
        />
      }
    >
      <TextField control={control} name="groupName" label={t('fields.groupName')} />
      <TextField
        control={control}
        name="title"
        label={t('fields.title')}
        hint={t('titleHint', { limit: MAX_FLYER_LINE_COUNT })}
        multiline
      />
      <TextField control={control} name="subtitle" label={t('fields.subtitle')} />
      <DateField control={control} name="date" label={t('fields.date')} />
      <TimeField control={control} name="doorsTime" label={t('fields.doorsTime')} />
      <TimeField control={control} name="startTime" label={t('fields.startTime')} />
      <TextField control={control} name="venue" label={t('fields.venue')} />
      <TextField
        control={control}
        name="admissionNote"
        label={t('fields.admissionNote')}
        hint={lineCountHint}
        multiline
      />
      <TextField
        control={control}
        name="pieces"
        label={t('fields.pieces')}
        hint={t('piecesHint', { limit: MAX_FLYER_PIECE_COUNT })}
        multiline
      />
      <TextField control={control} name="note" label={t('fields.note')} hint={lineCountHint} multiline />
      <Button variant="plain" icon="refresh" label={t('discardEdits')} onPress={discardEdits} />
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
