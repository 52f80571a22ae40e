import { useMutation } from '@tanstack/react-query';
import { MAX_CAPACITY, MAX_PARTY_SIZE, TicketSettingsInput, type TicketSettings } from '@wind-band/contract/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services-context';
import { FormSheet } from '../../../ui/form/form-sheet';
import { SubmitButton } from '../../../ui/form/submit-button';
import { TextField } from '../../../ui/form/text-field';
import { useSchemaForm } from '../../../ui/form/use-schema-form';

const DEFAULT_MAX_PARTY_SIZE = 4;

interface TicketSettingsSheetProps {
  concertId: string;
  settings: TicketSettings | null;
  onClose: () => void;
}

export function TicketSettingsSheet({ concertId, settings, onClose }: TicketSettingsSheetProps): ReactNode {
  const { t } = useTranslation(['tickets', 'common']);
  const { api } = useServices();
  const form = useSchemaForm(TicketSettingsInput, {
    concertId,
    capacity: String(settings?.capacity ?? ''),
    maxPartySize: String(settings?.maxPartySize ?? DEFAULT_MAX_PARTY_SIZE),
  });
  const saveSettings = useMutation(
    api.tickets.saveSettings.mutationOptions({ meta: { hasInlineError: true }, onSuccess: onClose }),
  );

  return (
    <FormSheet
      title={t('organizer.settings')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('common:save')}
          error={saveSettings.error}
          isPending={saveSettings.isPending}
          onPress={form.handleSubmit((input) => saveSettings.mutate(input))}
        />
      }
    >
      <TextField
        control={form.control}
        name="capacity"
        label={t('organizer.capacity')}
        hint={t('organizer.capacityHint', { limit: MAX_CAPACITY })}
        inputMode="numeric"
      />
      <TextField
        control={form.control}
        name="maxPartySize"
        label={t('organizer.maxPartySize')}
        hint={t('organizer.maxPartySizeHint', { limit: MAX_PARTY_SIZE })}
        inputMode="numeric"
      />
    </FormSheet>
  );
}
