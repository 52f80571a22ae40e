import { hasSource } from '@wind-band/contract/competitions';
import type { EventFields } from '@wind-band/contract/result-import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { Chip, ChipGroup } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useFormatEditedDate } from '../competitions/editor/use-format-edited-date';
import { isDivisionComplete } from './form-values';
import type { DivisionPlan } from './import-plan';

interface ImportSummaryProps {
  event: EventFields;
  plans: DivisionPlan[];
  onEditDetails: () => void;
  onChooseCompetition: (divisionIndex: number, competitionId: string) => void;
}

/** Every prefilled value, so that none is published unseen, and the choice between merging and a new competition. */
export function ImportSummary({ event, plans, onEditDetails, onChooseCompetition }: ImportSummaryProps): ReactNode {
  const { t } = useTranslation(['resultImport', 'competitions']);
  const { formatPlace } = useFormatters();
  const formatEditedDate = useFormatEditedDate();

  return (
    <>
      <RowContainer onPress={onEditDetails}>
        <Row gap="md">
          <Column flex={1} gap="xs">
            <Text variant="subtitle" color={event.name === '' ? 'danger' : 'text'}>
              {event.name || t('noName')}
            </Text>
            {plans.map(({ division, rows, mergeTarget }) => (
              <Text
                key={division.newCompetitionId}
                variant="label"
                color={isDivisionComplete(division) ? 'text' : 'danger'}
              >
                {joinDetails([
                  division.division || t('noDivision'),
                  formatEditedDate(division.date, mergeTarget) ?? t('noDate'),
                  t('rowCount', { count: rows.length }),
                ])}
              </Text>
            ))}
            <Text variant="caption">
              {joinDetails([
                t(`competitions:categories.${event.category}`),
                t(`competitions:levels.${event.level}`),
                ...event.prefectures.map(formatPlace),
                event.venue,
              ])}
            </Text>
            <Text variant="caption" color={hasSource(event) ? 'textSecondary' : 'danger'}>
              {t('source', { source: joinDetails([event.sourceNote, event.sourceUrl]) || t('noSource') })}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={16} />
        </Row>
      </RowContainer>
      {plans
        .filter((plan) => plan.mergeTargets.length > 0)
        .map(({ divisionIndex, division, mergeTargets, mergeTarget }) => (
          <RowContainer key={division.newCompetitionId}>
            <ChipGroup title={t('alreadyExists', { division: division.division })}>
              {mergeTargets.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={t('mergeInto', { name })}
                  isSelected={id === mergeTarget?.id}
                  onPress={() => onChooseCompetition(divisionIndex, id)}
                />
              ))}
              <Chip
                role="radio"
                label={t('createNew')}
                isSelected={mergeTarget === undefined}
                onPress={() => onChooseCompetition(divisionIndex, division.newCompetitionId)}
              />
            </ChipGroup>
          </RowContainer>
        ))}
    </>
  );
}
