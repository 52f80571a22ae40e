import { useMutation } from '@tanstack/react-query';
import {
  getMessageLength,
  MAX_SUPPORT_MESSAGE_LENGTH,
  SupportMessageInput,
} from '@wind-band/contract/support-messages';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { useServices } from '../../services-context';
import { SelectField } from '../../ui/form/choice-fields';
import { FormSheet } from '../../ui/form/form-sheet';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Column, Row } from '../../ui/layout';
import type { Option } from '../../ui/option-sheet';
import { Text } from '../../ui/text';
import { useIsSignedIn, useRequireSignIn } from '../auth/hooks';
import { useGroupResults } from '../competitions/hooks';

/** The group's latest competitions, each once although an ensemble contest can list a group twice. */
function useCompetitionOptions(groupId: string): Option<string>[] {
  const { formatCompetitionDate } = useFormatters();
  const results = useGroupResults(groupId).data?.pages[0]?.items ?? [];
  const competitionsById = new Map(results.map(({ competition }) => [competition.id, competition]));
  return [...competitionsById.values()].map((competition) => ({
    value: competition.id,
    label: `${competition.name}\n${joinDetails([formatCompetitionDate(competition), competition.division])}`,
  }));
}

function LengthCounter({ body }: { body: string }): ReactNode {
  const { t } = useTranslation('supportMessages');
  const length = getMessageLength(body);
  return (
    <Text
      aria-label={t('counterLabel', { length, limit: MAX_SUPPORT_MESSAGE_LENGTH })}
      variant="label"
      color={length > MAX_SUPPORT_MESSAGE_LENGTH ? 'danger' : 'textSecondary'}
    >
      {length} / {MAX_SUPPORT_MESSAGE_LENGTH}
    </Text>
  );
}

export function SupportMessageSheet({ groupId, onClose }: { groupId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('supportMessages');
  const { api, dialogs, generateId } = useServices();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const competitionOptions = useCompetitionOptions(groupId);
  const form = useSchemaForm(SupportMessageInput, { messageId: generateId(), groupId, competitionId: null, body: '' });
  const { discardDraft } = useFormDraft(`support-message:${groupId}`, form);
  const body = useWatch({ control: form.control, name: 'body' });

  function closeSheet(): void {
    discardDraft();
    onClose();
  }

  const sendMessage = useMutation(
    api.supportMessages.send.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess({ status }) {
        closeSheet();
        if (status === 'visible') dialogs.showToast(t('sent'));
        else dialogs.showAlert(t('sentHidden'));
      },
    }),
  );

  return (
    <FormSheet
      title={t('sendSupport')}
      isDirty={body.trim() !== ''}
      onClose={closeSheet}
      footer={
        <SubmitButton
          icon="paper-plane-outline"
          label={t(isSignedIn ? 'send' : 'signInToSend')}
          error={sendMessage.error}
          isPending={sendMessage.isPending}
          onPress={form.handleSubmit((input) => requireSignIn(() => sendMessage.mutate(input)))}
        />
      }
    >
      <Column gap="xs">
        <TextField
          control={form.control}
          name="body"
          label={t('body')}
          placeholder={t('placeholder')}
          multiline
          autoFocus
          // The server ignores a repeated messageId, so text edited after a lost response needs a new one.
          onChange={() => form.setValue('messageId', generateId())}
        />
        <Row gap="lg" align="flex-start">
          <Column flex={1}>
            <Text variant="caption">{t('publicHint')}</Text>
          </Column>
          <LengthCounter body={body} />
        </Row>
      </Column>
      {competitionOptions.length > 0 && (
        <SelectField
          control={form.control}
          name="competitionId"
          label={t('competition')}
          options={[{ value: null, label: t('noCompetition') }, ...competitionOptions]}
        />
      )}
    </FormSheet>
  );
}
