import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { LegalRows } from './legal-rows';

/** What the stores and Japanese law require on every screen that sells a plan. */
export function PurchaseTerms(): ReactNode {
  const { t } = useTranslation('plans');

  return (
    <>
      <SectionHeader title={t('beforeSubscribing')} />
      <RowContainer>
        <Column gap="sm">
          <Text variant="label">{t('guardianConsent')}</Text>
          <Text variant="caption">{t('renewalTerms')}</Text>
        </Column>
      </RowContainer>
      <LegalRows />
    </>
  );
}
