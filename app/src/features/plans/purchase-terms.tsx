import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { Column } from '../../ui/layout';
import { ListRow, RowContainer } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';

/** What the stores and Japanese law require on every screen that sells a plan. */
export function PurchaseTerms(): ReactNode {
  const { t } = useTranslation(['plans', 'auth']);
  const { links, serverUrl } = useServices();

  return (
    <>
      <SectionHeader title={t('beforeSubscribing')} />
      <RowContainer>
        <Column gap="sm">
          <Text variant="label">{t('guardianConsent')}</Text>
          <Text variant="caption">{t('renewalTerms')}</Text>
        </Column>
      </RowContainer>
      <ListRow title={t('auth:terms')} onPress={() => links.openUrl(`${serverUrl}/terms`)} />
      <ListRow title={t('auth:privacyPolicy')} onPress={() => links.openUrl(`${serverUrl}/privacy`)} />
      <ListRow title={t('commercialNotice')} onPress={() => links.openUrl(`${serverUrl}/commercial-notice`)} />
    </>
  );
}
