import { useMutation, useQuery } from '@tanstack/react-query';
import { GroupAliasInput } from '@wind-band/contract/groups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { IconButton } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Column, Divider, Row } from '../../ui/layout';
import { QueryContent } from '../../ui/query-content';
import { Footer } from '../../ui/screen';
import { Sheet, SheetBody } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useConfirm, useConfirmDiscard } from '../../ui/use-confirm';

function AliasList({ groupId, names }: { groupId: string; names: string[] }): ReactNode {
  const { t } = useTranslation('groups');
  const { api } = useServices();
  const confirmAction = useConfirm();
  const removeAlias = useMutation(api.groups.removeAlias.mutationOptions());

  async function confirmRemoval(name: string): Promise<void> {
    const title = t('aliases.confirmRemoval', { name });
    if (await confirmAction({ title, confirmLabel: t('aliases.remove'), isDestructive: true })) {
      removeAlias.mutate({ groupId, name });
    }
  }

  if (names.length === 0) return <Text variant="caption">{t('aliases.empty')}</Text>;
  return (
    <Column>
      {names.map((name) => (
        <Column key={name}>
          <Divider />
          <Row gap="sm" justify="space-between">
            <Text>{name}</Text>
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('aliases.removeName', { name })}
              onPress={() => confirmRemoval(name)}
            />
          </Row>
        </Column>
      ))}
    </Column>
  );
}

export function AliasSheet({ groupId, onClose }: { groupId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('groups');
  const { api } = useServices();
  const confirmDiscard = useConfirmDiscard();
  const aliasesQuery = useQuery(api.groups.listAliases.queryOptions({ input: { groupId } }));
  const form = useSchemaForm(GroupAliasInput, { groupId, name: '' });
  const addAlias = useMutation(
    api.groups.addAlias.mutationOptions({ meta: { hasInlineError: true }, onSuccess: () => form.reset() }),
  );

  async function closeSheet(): Promise<void> {
    if (form.getValues('name') === '' || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={t('aliases.title')} height="full" onClose={() => void closeSheet()}>
      <SheetBody>
        <TextField control={form.control} name="name" label={t('aliases.name')} hint={t('aliases.hint')} />
        <QueryContent query={aliasesQuery}>{(names) => <AliasList groupId={groupId} names={names} />}</QueryContent>
      </SheetBody>
      <Footer>
        <SubmitButton
          label={t('aliases.add')}
          error={addAlias.error}
          isPending={addAlias.isPending}
          onPress={form.handleSubmit((input) => addAlias.mutate(input))}
        />
      </Footer>
    </Sheet>
  );
}
