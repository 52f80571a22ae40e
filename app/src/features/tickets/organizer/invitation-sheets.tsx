import { useMutation } from '@tanstack/react-query';
import { DoorInvitationInput, type DoorInvitation } from '@wind-band/contract/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { DestructiveButton } from '../../../ui/destructive-button';
import { FormSheet } from '../../../ui/form/form-sheet';
import { SubmitButton } from '../../../ui/form/submit-button';
import { TextField } from '../../../ui/form/text-field';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { QrCode } from '../../../ui/qr-code';
import { Sheet, SheetBody } from '../../../ui/sheet';
import { Text } from '../../../ui/text';

interface CreationSheetProps {
  concertId: string;
  onClose: () => void;
}

export function InvitationCreationSheet({ concertId, onClose }: CreationSheetProps): ReactNode {
  const { t } = useTranslation('tickets');
  const { api, generateId } = useServices();
  const form = useSchemaForm(DoorInvitationInput, { concertId, invitationId: generateId(), label: '' });
  const createInvitation = useMutation(
    api.tickets.createInvitation.mutationOptions({ meta: { hasInlineError: true }, onSuccess: onClose }),
  );

  return (
    <FormSheet
      title={t('organizer.door.create')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('organizer.door.submit')}
          error={createInvitation.error}
          isPending={createInvitation.isPending}
          onPress={form.handleSubmit((input) => createInvitation.mutate(input))}
        />
      }
    >
      <TextField
        control={form.control}
        name="label"
        label={t('organizer.door.label')}
        placeholder={t('organizer.door.labelPlaceholder')}
        autoFocus
      />
    </FormSheet>
  );
}

export function InvitationSheet({
  concertId,
  invitation,
  onClose,
}: CreationSheetProps & { invitation: DoorInvitation }): ReactNode {
  const { t } = useTranslation('tickets');
  const { api, links, serverUrl } = useServices();
  const revokeInvitation = useMutation(api.tickets.revokeInvitation.mutationOptions({ onSuccess: onClose }));
  const url = `${serverUrl}/door/${invitation.code}`;

  return (
    <Sheet title={invitation.label} onClose={onClose}>
      <SheetBody>
        <Text variant="caption" align="center">
          {t('organizer.door.scanHint')}
        </Text>
        <QrCode text={url} label={t('qrCode')} />
        <Button
          icon="share-outline"
          label={t('shareLink')}
          onPress={() => links.shareText(`${t('organizer.door.shareMessage', { label: invitation.label })}\n${url}`)}
        />
        <DestructiveButton
          label={t('organizer.door.revoke')}
          isPending={revokeInvitation.isPending}
          confirmation={{ title: t('organizer.door.revokeTitle'), message: t('organizer.door.revokeMessage') }}
          onConfirm={() => revokeInvitation.mutate({ concertId, invitationId: invitation.id })}
        />
      </SheetBody>
    </Sheet>
  );
}
