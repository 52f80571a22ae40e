import { useMutation, useQuery } from '@tanstack/react-query';
import { GroupAliasInput } from '@wind-band/contract/groups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { DeleteIconButton } from '../../ui/destructive-button';
import { FormSheet } from '../../ui/form/form-sheet';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Column, Divider, Row } from '../../ui/layout';
import { QueryContent } from '../../ui/query-content';
import { Text } from '../../ui/text';

function AliasList({ groupId, names }: { groupId: string; names: string[] }): ReactNode {
  const { t } = useTranslation('groups');
  const { api } = useServices();
  const removeAlias = useMutation(api.groups.removeAlias.mutationOptions());

  if (names.length === 0) return <Text variant="caption">{t('aliases.empty')}</Text>;
  return (
    <Column>
      {names.map((name) => (
        <Column key={name}>
          <Divider />
          <Row gap="sm" justify="space-between">
            <Text>{name}</Text>
            <DeleteIconButton
              label={t('aliases.removeName', { name })}
              confirmation={{ title: t('aliases.confirmRemoval', { name }) }}
              onConfirm={() => removeAlias.mutate({ groupId, name })}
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
  const aliasesQuery = useQuery(api.groups.listAliases.queryOptions({ input: { groupId } }));
  const form = useSchemaForm(GroupAliasInput, { groupId, name: '' });
  const addAlias = useMutation(
    api.groups.addAlias.mutationOptions({ meta: { hasInlineError: true }, onSuccess: () => form.reset() }),
  );

  return (
    <FormSheet
      title={t('aliases.title')}
      height="full"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('aliases.add')}
          error={addAlias.error}
          isPending={addAlias.isPending}
          onPress={form.handleSubmit((input) => addAlias.mutate(input))}
        />
      }
    >
      <TextField control={form.control} name="name" label={t('aliases.name')} hint={t('aliases.hint')} />
      <QueryContent query={aliasesQuery}>{(names) => <AliasList groupId={groupId} names={names} />}</QueryContent>
    </FormSheet>
  );
}
