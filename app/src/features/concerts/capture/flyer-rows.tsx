import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/types';
import { useDraftList } from '../../../ui/form/draft-storage';
import { Column, Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { SPACING } from '../../../ui/theme';
import { Thumbnail } from '../../media/thumbnail';
import { FLYER_DRAFT_KIND, type FlyerDraft } from './flyer-draft';

export function SendFlyerRow(): ReactNode {
  const { t } = useTranslation('concerts');
  const navigation = useStackNavigation();

  return (
    <Column style={{ paddingTop: SPACING.xs }}>
      <Divider />
      <ListRow
        icon="camera-outline"
        title={t('sendFlyer')}
        subtitle={t('sendFlyerHint')}
        onPress={() => navigation.navigate('FlyerCapture')}
      />
    </Column>
  );
}

export function UnsentFlyerRows(): ReactNode {
  const { t } = useTranslation('concerts');
  const navigation = useStackNavigation();
  const drafts = useDraftList<FlyerDraft>(FLYER_DRAFT_KIND);

  return [...drafts].map(([draftName, { title, photo }]) => (
    <ListRow
      key={draftName}
      icon="cloud-upload-outline"
      title={t('unsentFlyer')}
      subtitle={title}
      trailing={photo && <Thumbnail image={photo} width={40} />}
      onPress={() => navigation.navigate('FlyerCapture', { draftName })}
    />
  ));
}
