import { useTranslation } from 'react-i18next';
import { useServices } from '../services-context';
import type { HeaderAction } from './screen';

/** Returns the header action that shares the server's web page at `pagePath`. */
export function useShareAction(pagePath: string): HeaderAction {
  const { t } = useTranslation();
  const { links, serverUrl } = useServices();
  return { label: t('share'), icon: 'share-outline', onPress: () => links.shareText(serverUrl + pagePath) };
}
