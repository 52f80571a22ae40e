import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isOfflineAtom } from '../api/state';
import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Column, Divider, Row } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

export interface HeaderAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
}

export interface ScreenFrameProps {
  title: string;
  /** Icon buttons in the navigation bar. `false` entries are skipped. */
  actions?: (HeaderAction | false)[];
  children: ReactNode;
}

function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (!useAtomValue(isOfflineAtom)) return null;

  return (
    <Row aria-live="polite" gap="sm" padding="sm" justify="center" background="pressed">
      <Icon name="cloud-offline-outline" color="text" size={16} />
      <Text variant="label">{t('offlineBanner')}</Text>
    </Row>
  );
}

/** The root of every screen: sets the navigation bar and shows the offline banner. */
export function Screen({ title, actions, children }: ScreenFrameProps): ReactNode {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    const buttons = (actions ?? [])
      .filter((action) => action !== false)
      .map((action) => <IconButton key={action.label} {...action} color="onHeader" />);
    navigation.setOptions({ title, headerRight: buttons.length === 0 ? undefined : () => <Row>{buttons}</Row> });
  }, [navigation, title, actions]);

  return (
    <Column flex={1} background="background">
      <OfflineBanner />
      {children}
    </Column>
  );
}

/** The bar that pins the main action to the bottom of a screen or sheet. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column background="surface">
      <Divider />
      <Column gap="sm" padding="md" style={{ paddingHorizontal: SPACING.lg }}>
        {children}
      </Column>
    </Column>
  );
}
