import type { ContributionReview } from '@wind-band/contract/contributions';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../../i18n/use-formatters';
import { ChoiceField } from '../../../ui/form/choice-fields';
import { SheetField } from '../../../ui/form/field';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { OptionSheet } from '../../../ui/option-sheet';
import { Text } from '../../../ui/text';
import { useKindOptions } from '../hooks';
import type { RowFormValues } from '../row-form-values';

interface ReviewHeaderProps {
  review: ContributionReview;
  /** Called with undefined to create the reported competition. */
  onChangeTarget: (competitionId: string | undefined) => void;
}

function TargetField({ review, onChangeTarget }: ReviewHeaderProps): ReactNode {
  const { t } = useTranslation('contributions');
  const targetId = review.competition?.id;
  const options = [
    { value: undefined, label: t('review.newCompetition') },
    ...review.similarCompetitions.map(({ id, name, division }) => ({ value: id, label: `${name} ${division}` })),
  ];
  return (
    <SheetField
      label={t('review.target')}
      hint={t('review.similarCompetitions')}
      errorMessage={undefined}
      valueLabel={options.find((option) => option.value === targetId)?.label}
      renderSheet={(closeSheet) => (
        <OptionSheet
          title={t('review.target')}
          options={options}
          value={targetId}
          onChange={onChangeTarget}
          onClose={closeSheet}
        />
      )}
    />
  );
}

export function ReviewHeader({ review, onChangeTarget }: ReviewHeaderProps): ReactNode {
  const { t } = useTranslation(['contributions', 'competitions']);
  const { formatCompetitionDate, formatDate, formatPlace, formatTimestamp } = useFormatters();
  const kindOptions = useKindOptions();
  const { control } = useFormContext<RowFormValues>();
  const [name, division, date, category, level, prefectures] = useWatch({
    control,
    name: ['name', 'division', 'date', 'category', 'level', 'prefectures'],
  });
  const { competition, reportedCompetition } = review;

  return (
    <Column gap="md" padding="lg" style={{ paddingBottom: 0 }}>
      <Column>
        <Text variant="subtitle">{name}</Text>
        <Text variant="caption">
          {joinDetails([division, competition === null ? formatDate(date) : formatCompetitionDate(competition)])}
        </Text>
        {competition === null && (
          <Text variant="caption">
            {joinDetails([
              t(`competitions:categories.${category}`),
              t(`competitions:levels.${level}`),
              ...prefectures.map(formatPlace),
            ])}
          </Text>
        )}
        <Text variant="caption">
          {t('review.submittedBy', { name: review.submitterName, time: formatTimestamp(review.createdAt) })}
        </Text>
      </Column>
      {review.note !== '' && <Text selectable>{review.note}</Text>}
      {competition === null && (
        <Notice
          message={reportedCompetition === null ? t('review.competitionDeleted') : t('review.createsCompetition')}
        />
      )}
      {competition?.status === 'draft' && <Notice message={t('review.staysDraft')} />}
      {review.similarCompetitions.length > 0 && <TargetField review={review} onChangeTarget={onChangeTarget} />}
      <ChoiceField control={control} name="kind" label={t('kind')} options={kindOptions} />
    </Column>
  );
}
