import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { ListRow } from '../../ui/list-row';

export function LegalRows(): ReactNode {
  const { t } = useTranslation(['plans', 'auth']);
  const { links, serverUrl } = useServices();
  return (
    <>
      <ListRow
        icon="document-text-outline"
        title={t('auth:terms')}
        onPress={() => links.openUrl(`${serverUrl}/terms`)}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title={t('auth:privacyPolicy')}
        onPress={() => links.openUrl(`${serverUrl}/privacy`)}
      />
      <ListRow
        icon="storefront-outline"
        title={t('commercialNotice')}
        onPress={() => links.openUrl(`${serverUrl}/commercial-notice`)}
      />
    </>
  );
}
