import { useMutation } from '@tanstack/react-query';
import { BookingInput, type BookingAvailability } from '@wind-band/contract/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation, type ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { ChoiceField } from '../../ui/form/choice-fields';
import { FormBody } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useEnsureSession } from '../auth/hooks';
import { useConcert } from '../concerts/hooks';
import { useRequestPushPermission } from '../notifications/use-push-permission';
import { ConcertHeading } from './concert-heading';
import { useBookingAvailability } from './hooks';

function ConcertDetails({ concertId }: { concertId: string }): ReactNode {
  const concert = useConcert(concertId).data;
  if (concert === undefined) return null;

  return (
    <Column gap="sm">
      <ConcertHeading concert={{ ...concert, groupName: concert.group?.name ?? null }} />
      {concert.admissionNote !== '' && (
        <Text variant="caption" color="text">
          {concert.admissionNote}
        </Text>
      )}
    </Column>
  );
}

function BookingForm({ concertId, availability }: { concertId: string; availability: BookingAvailability }): ReactNode {
  const { t } = useTranslation('tickets');
  const { api, generateId, queryClient } = useServices();
  const navigation = useStackNavigation();
  const ensureSession = useEnsureSession();
  const requestPushPermission = useRequestPushPermission();
  const form = useSchemaForm(BookingInput, { concertId, requestId: generateId(), holderName: '', partySize: 1 });
  const { closeForm } = useFormDraft(`booking:${concertId}`, form);
  const bookTickets = useMutation({
    meta: { hasInlineError: true },
    async mutationFn(input: BookingInput) {
      await ensureSession();
      await api.tickets.book.call(input);
    },
    onSuccess() {
      closeForm(t('booking.booked'), { name: 'ConcertTickets', params: { concertId } });
      // Holders get a push if the concert is rescheduled or withdrawn.
      void requestPushPermission();
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: api.tickets.key() }),
  });

  if (availability.status !== 'open') {
    return (
      <EmptyState
        icon="ticket-outline"
        title={t(`booking.${availability.status}`)}
        action={{ label: t('myTickets'), onPress: () => navigation.navigate('MyTickets') }}
      />
    );
  }

  const partySizes = Array.from({ length: availability.maxPartySize }, (_value, index) => index + 1);
  return (
    <FormBody
      footer={
        <SubmitButton
          label={t('booking.submit')}
          error={bookTickets.error}
          isPending={bookTickets.isPending}
          onPress={form.handleSubmit((input) => bookTickets.mutate(input))}
        />
      }
    >
      <ConcertDetails concertId={concertId} />
      <TextField
        control={form.control}
        name="holderName"
        label={t('booking.holderName')}
        hint={t('booking.holderNameHint')}
        autoComplete="name"
      />
      <ChoiceField
        control={form.control}
        name="partySize"
        label={t('booking.partySize')}
        hint={t('booking.remaining', { count: availability.remainingCount })}
        options={partySizes.map((partySize) => ({
          value: partySize,
          label: t('booking.partySizeOption', { partySize }),
        }))}
      />
      <Notice message={t('booking.note')} />
    </FormBody>
  );
}

export function BookingFormScreen({ route }: ScreenProps<'BookingForm'>): ReactNode {
  const { t } = useTranslation('tickets');
  const { concertId } = route.params;
  return (
    <Screen title={t('booking.title')}>
      <QueryContent query={useBookingAvailability(concertId)}>
        {(availability) => <BookingForm concertId={concertId} availability={availability} />}
      </QueryContent>
    </Screen>
  );
}
