import { FLYER_TEMPLATES, type FlyerTemplateName } from '@wind-band/contract/flyer-generator';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { Column } from '../../ui/layout';
import { Footer, Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { SegmentedTabs } from '../../ui/segmented-tabs';
import { BackgroundPicker } from './background-picker';
import { FlyerActions } from './flyer-actions';
import { FlyerPreview } from './flyer-preview';

export function FlyerDesignScreen({ route }: ScreenProps<'FlyerDesign'>): ReactNode {
  const { concertId, content } = route.params;
  const { t } = useTranslation('flyerGenerator');
  const locale = useLocale();
  const [template, setTemplate] = useState<FlyerTemplateName>('classic');
  const [backgroundId, setBackgroundId] = useState<string | null>(null);
  const flyer = { concertId, template, backgroundId, locale, content };

  return (
    <Screen title={t('designTitle')}>
      <SegmentedTabs
        value={template}
        onChange={setTemplate}
        options={FLYER_TEMPLATES.map((value) => ({ value, label: t(`templates.${value}`) }))}
      />
      <ScrollBody>
        <BackgroundPicker concertId={concertId} backgroundId={backgroundId} onChange={setBackgroundId} />
        <Column gap="sm" padding="lg">
          <FlyerPreview flyer={flyer} />
        </Column>
      </ScrollBody>
      <Footer>
        <FlyerActions flyer={flyer} />
      </Footer>
    </Screen>
  );
}
