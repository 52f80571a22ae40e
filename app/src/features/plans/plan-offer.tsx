import type { Plan } from '@wind-band/contract/account';
import type { PaidPlan } from '@wind-band/contract/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useActivePlan, useStorePrice } from './hooks';
import { PurchaseButton } from './purchase-button';

const BENEFITS = {
  free: ['results', 'favorites'],
  partLeader: ['columns', 'allOfFree'],
  concertmaster: ['programs', 'tickets', 'surveys', 'flyers', 'allOfPartLeader'],
} as const;

function StorePrice({ plan }: { plan: PaidPlan }): ReactNode {
  const { t } = useTranslation('plans');
  const price = useStorePrice(plan).data;
  return price === undefined ? null : <Text variant="strong">{t('monthlyPrice', { price })}</Text>;
}

/** One plan with its price and benefits, and the button that buys it. */
export function PlanOffer({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation('plans');
  const isActive = useActivePlan() === plan;

  return (
    <RowContainer>
      <Column gap="md">
        <Row wrap gap="sm" justify="space-between">
          <Text role="heading" variant="title">
            {t(`names.${plan}`)}
          </Text>
          {plan !== 'free' && <StorePrice plan={plan} />}
        </Row>
        <Column gap="xs">
          {BENEFITS[plan].map((benefit) => (
            <Row key={benefit} gap="sm">
              <Icon name="checkmark" color="accent" size={18} />
              <Text>{t(`benefits.${benefit}`)}</Text>
            </Row>
          ))}
        </Column>
        {isActive && (
          <Row>
            <Badge tone="success" label={t('currentPlan')} />
          </Row>
        )}
        {!isActive && plan !== 'free' && <PurchaseButton plan={plan} />}
      </Column>
    </RowContainer>
  );
}
