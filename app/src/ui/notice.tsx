import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { CORNER_RADIUS } from './theme';
import { useAnnouncement } from './use-announcement';

const TONES = {
  info: { background: 'accentSurface', iconColor: 'accent', icon: 'information-circle-outline' },
  success: { background: 'successSurface', iconColor: 'success', icon: 'checkmark-circle-outline' },
  danger: { background: 'dangerSurface', iconColor: 'danger', icon: 'alert-circle-outline' },
} as const;

export function Notice({ message, tone = 'info' }: { message: string; tone?: keyof typeof TONES }): ReactNode {
  const { background, iconColor, icon } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <Row
      accessible
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      gap="sm"
      padding="md"
      align="flex-start"
      background={background}
      style={{ borderRadius: CORNER_RADIUS }}
    >
      <Icon name={icon} color={iconColor} size={18} />
      <Text variant="caption" color="text">
        {message}
      </Text>
    </Row>
  );
}
