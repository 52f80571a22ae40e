import { suggestGroupType } from '@wind-band/contract/division';
import { GroupSummary } from '@wind-band/contract/groups';
import { OUTCOME_LABELS } from '@wind-band/contract/outcome-labels';
import {
  AWARDS,
  formatRequiredPieceNumber,
  MAX_GROUPS_PER_PERFORMANCE,
  MAX_REQUIRED_PIECE_NUMBER,
  PerformanceInput,
  type EditablePerformance,
} from '@wind-band/contract/performances';
import type { Prefecture } from '@wind-band/contract/prefectures';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../i18n/use-formatters';
import { Button } from '../../../ui/button';
import { DestructiveButton } from '../../../ui/destructive-button';
import { ChoiceField, SwitchField } from '../../../ui/form/choice-fields';
import { FieldErrorSummary } from '../../../ui/form/field';
import { FormSheet } from '../../../ui/form/form-sheet';
import { TextField } from '../../../ui/form/text-field';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Column, Row } from '../../../ui/layout';
import { GroupListInput } from './group-list-input';

const PerformanceFormValues = PerformanceInput.omit('groupIds').merge({
  groups: GroupSummary.array().atLeastLength(1).atMostLength(MAX_GROUPS_PER_PERFORMANCE),
});

const PIECE_NUMBER_OPTIONS = Array.from({ length: MAX_REQUIRED_PIECE_NUMBER }, (_, index) => ({
  value: index + 1,
  label: formatRequiredPieceNumber(index + 1),
}));
const PIECE_FIELD_NAMES = ['requiredPiece', 'freePiece', 'composer', 'arranger', 'instrumentation'] as const;

function joinGroupNames(groups: GroupSummary[]): string {
  return groups.map((group) => group.name).join('・');
}

interface PerformanceSheetProps {
  title: string;
  performance: EditablePerformance;
  /** Where the group search starts. */
  prefecture?: Prefecture;
  /** Suggests the type of a group that the editor creates. */
  division?: string;
  onSave: (performance: EditablePerformance) => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function PerformanceSheet({
  title,
  performance,
  prefecture,
  division = '',
  onSave,
  onDelete,
  onClose,
}: PerformanceSheetProps): ReactNode {
  const { t } = useTranslation(['competitionEditor', 'common']);
  const outcomeLabels = OUTCOME_LABELS[useLocale()];
  const form = useSchemaForm(PerformanceFormValues, performance);
  const {
    control,
    formState: { isDirty, errors },
  } = form;
  const groupsField = useController({ control, name: 'groups' }).field;

  /** The printed name follows the linked groups until the editor types another one. */
  function changeGroups(groups: GroupSummary[]): void {
    if (['', joinGroupNames(groupsField.value)].includes(form.getValues('groupName'))) {
      form.setValue('groupName', joinGroupNames(groups));
      form.clearErrors('groupName');
    }
    groupsField.onChange(groups);
  }

  return (
    <FormSheet
      title={title}
      height="full"
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <FieldErrorSummary errors={errors} />
          <Button label={t('common:done')} onPress={form.handleSubmit((values) => onSave(values))} />
        </>
      }
    >
      <GroupListInput
        groups={groupsField.value}
        prefecture={prefecture}
        newGroupType={suggestGroupType(performance.groupName, division)}
        errorMessage={errors.groups?.message}
        onChange={changeGroups}
      />
      <ChoiceField
        control={control}
        name="award"
        label={t('rowFields.award')}
        options={AWARDS.map((value) => ({ value, label: outcomeLabels[value] }))}
      />
      <Column>
        <SwitchField control={control} name="representative" label={t('rowFields.representative')} />
        <SwitchField control={control} name="runnerUp" label={t('rowFields.runnerUp')} />
      </Column>
      <Row gap="md" align="flex-start">
        <Column flex={1}>
          <TextField control={control} name="order" label={t('rowFields.order')} inputMode="numeric" />
        </Column>
        <Column flex={1}>
          <TextField control={control} name="blockLabel" label={t('rowFields.blockLabel')} />
        </Column>
      </Row>
      <TextField control={control} name="groupName" label={t('rowFields.groupName')} />
      <TextField control={control} name="awardLabel" label={t('rowFields.awardLabel')} hint={t('awardLabelHint')} />
      <ChoiceField
        control={control}
        name="requiredPieceNumber"
        label={t('rowFields.requiredPieceNumber')}
        options={[{ value: null, label: t('none') }, ...PIECE_NUMBER_OPTIONS]}
      />
      {PIECE_FIELD_NAMES.map((name) => (
        <TextField key={name} control={control} name={name} label={t(`rowFields.${name}`)} />
      ))}
      {onDelete && (
        <DestructiveButton
          icon="trash-outline"
          label={t('deleteRow')}
          confirmation={{ title: t('confirmDeleteRow') }}
          onConfirm={onDelete}
        />
      )}
    </FormSheet>
  );
}
