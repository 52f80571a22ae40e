import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/types';
import { useDraftStorage } from '../../../ui/form/draft-storage';
import { Column, Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { SPACING } from '../../../ui/theme';
import { Thumbnail } from '../../media/thumbnail';
import { FLYER_DRAFT_NAME, type FlyerDraft } from './flyer-draft';

/** Leads to the flyer screen, and shows a photo that is waiting there. Remount it when the user changes. */
export function SendFlyerRow(): ReactNode {
  const { t } = useTranslation('concerts');
  const navigation = useStackNavigation();
  const draftStorage = useDraftStorage<FlyerDraft>(FLYER_DRAFT_NAME);
  const [draft, setDraft] = useState<FlyerDraft | null>(null);
  useFocusEffect(useCallback(() => setDraft(draftStorage.read()), [draftStorage]));

  return (
    <Column style={{ paddingTop: SPACING.xs }}>
      <Divider />
      <ListRow
        icon="camera-outline"
        title={t('sendFlyer')}
        subtitle={t(draft?.photo ? 'unsentFlyer' : 'sendFlyerHint')}
        trailing={draft?.photo && <Thumbnail image={draft.photo} width={40} />}
        onPress={() => navigation.navigate('FlyerCapture')}
      />
    </Column>
  );
}
