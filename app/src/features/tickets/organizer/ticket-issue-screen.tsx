import { useMutation } from '@tanstack/react-query';
import { Id, Text } from '@wind-band/contract/fields';
import { type } from '@wind-band/contract/schema';
import { MAX_HOLDER_NAME_COUNT, MAX_HOLDER_NAME_LENGTH } from '@wind-band/contract/tickets';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { FormScreen } from '../../../ui/form/form-screen';
import { splitLines } from '../../../ui/form/split-lines';
import { SubmitButton } from '../../../ui/form/submit-button';
import { TextField } from '../../../ui/form/text-field';
import { useFormDraft } from '../../../ui/form/use-form-draft';
import { useSchemaForm } from '../../../ui/form/use-schema-form';

const IssueFormValues = type({ requestId: Id, nameList: Text.to('string >= 1') });

export function TicketIssueScreen({ route }: ScreenProps<'TicketIssue'>): ReactNode {
  const { t } = useTranslation(['tickets', 'common']);
  const { api, generateId } = useServices();
  const { concertId } = route.params;
  const form = useSchemaForm(IssueFormValues, { requestId: generateId(), nameList: '' });
  const { closeForm } = useFormDraft(`ticket-issue:${concertId}`, form);
  const holderNames = splitLines(useWatch({ control: form.control, name: 'nameList' }));
  const issueTickets = useMutation(
    api.tickets.issue.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess: () => closeForm(t('organizer.issue.issued'), { name: 'IssuedTickets', params: { concertId } }),
    }),
  );

  function findListError(): string | null {
    if (holderNames.length > MAX_HOLDER_NAME_COUNT) {
      return t('common:validation.maxCount', { limit: MAX_HOLDER_NAME_COUNT });
    }
    const longName = holderNames.find((holderName) => holderName.length > MAX_HOLDER_NAME_LENGTH);
    if (longName === undefined) return null;
    return t('organizer.issue.nameTooLong', {
      limit: MAX_HOLDER_NAME_LENGTH,
      name: longName.slice(0, MAX_HOLDER_NAME_LENGTH),
    });
  }

  function submitNames({ requestId }: typeof IssueFormValues.infer): void {
    const message = findListError();
    if (message === null) issueTickets.mutate({ concertId, requestId, holderNames });
    else form.setError('nameList', { message });
  }

  return (
    <FormScreen
      title={t('organizer.issue.title')}
      footer={
        <SubmitButton
          label={t('organizer.issue.submit', { count: holderNames.length })}
          error={issueTickets.error}
          isPending={issueTickets.isPending}
          onPress={form.handleSubmit(submitNames)}
        />
      }
    >
      <TextField
        control={form.control}
        name="nameList"
        label={t('organizer.issue.names')}
        hint={t('organizer.issue.namesHint', { limit: MAX_HOLDER_NAME_COUNT })}
        multiline
      />
    </FormScreen>
  );
}
