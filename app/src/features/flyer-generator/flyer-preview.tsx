import { useQuery } from '@tanstack/react-query';
import { FLYER_REQUEST_TIMEOUT_MS, type FlyerDesign } from '@wind-band/contract/flyer-generator';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices } from '../../services-context';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ErrorState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const PREVIEW_RETENTION_MS = 2 * 60 * 1000;

export function FlyerPreview({ flyer }: { flyer: FlyerDesign }): ReactNode {
  const { t } = useTranslation('flyerGenerator');
  const { api } = useServices();
  const colors = useColors();
  const {
    data: preview,
    error,
    refetch,
  } = useQuery({
    // Not the route's key, under which every mutation would render the flyer again.
    queryKey: ['flyer-preview', flyer],
    queryFn: () => api.flyerGenerator.preview.call(flyer, { context: { timeoutMs: FLYER_REQUEST_TIMEOUT_MS } }),
    staleTime: Infinity,
    gcTime: PREVIEW_RETENTION_MS,
  });

  if (error !== null) return <ErrorState error={error} onRetry={() => refetch()} />;
  if (preview === undefined) {
    return (
      <Column
        accessible
        role="progressbar"
        gap="sm"
        align="center"
        justify="center"
        background="pressed"
        style={styles.page}
      >
        <ActivityIndicator color={colors.accent} />
        <Text variant="caption">{t('rendering')}</Text>
      </Column>
    );
  }
  return (
    <>
      {preview.missingCharacters.length > 0 && (
        <Notice message={t('missingCharacters', { characters: preview.missingCharacters.join(' ') })} />
      )}
      <Image
        accessible
        accessibilityLabel={t('preview')}
        source={{ uri: `data:image/jpeg;base64,${preview.jpegBase64}` }}
        cachePolicy="none"
        style={styles.page}
      />
      <Text variant="caption" align="center">
        {t('fileHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', aspectRatio: 210 / 297 },
});
