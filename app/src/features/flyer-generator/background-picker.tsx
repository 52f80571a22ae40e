import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services-context';
import { Chip, ChipBar } from '../../ui/chip';
import { CORNER_RADIUS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Thumbnail } from '../media/thumbnail';
import { BackgroundSheet } from './background-sheet';

interface BackgroundPickerProps {
  concertId: string;
  /** Null for the template's own artwork. */
  backgroundId: string | null;
  onChange: (backgroundId: string | null) => void;
}

/** Renders nothing if the server has no image service. */
export function BackgroundPicker({ concertId, backgroundId, onChange }: BackgroundPickerProps): ReactNode {
  const { t } = useTranslation('flyerGenerator');
  const { api } = useServices();
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const setup = useQuery(api.flyerGenerator.getSetup.queryOptions({ input: { concertId } })).data;
  if (setup === undefined || setup.remainingBackgroundCount === null) return null;

  return (
    <>
      <ChipBar>
        <Chip
          label={t('background.open')}
          trailingIcon="sparkles-outline"
          isSelected={false}
          onPress={() => setIsSheetOpen(true)}
        />
        {setup.backgrounds.length > 0 && (
          <Chip
            role="radio"
            label={t('background.none')}
            isSelected={backgroundId === null}
            onPress={() => onChange(null)}
          />
        )}
        {setup.backgrounds.map((image, imageIndex) => (
          <Touchable
            key={image.id}
            role="radio"
            aria-label={t('background.numbered', { number: setup.backgrounds.length - imageIndex })}
            aria-checked={image.id === backgroundId}
            onPress={() => onChange(image.id)}
            style={[styles.tile, { borderColor: image.id === backgroundId ? colors.primary : colors.background }]}
          >
            <Thumbnail image={image} isPrivate width={38} />
          </Touchable>
        ))}
      </ChipBar>
      {isSheetOpen && (
        <BackgroundSheet
          concertId={concertId}
          remainingCount={setup.remainingBackgroundCount}
          onGenerated={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 3, borderRadius: CORNER_RADIUS + 3 },
});
