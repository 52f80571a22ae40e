import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { SPACING, type ColorName } from './theme';

const TONES = {
  neutral: { background: 'pressed', content: 'textSecondary' },
  primary: { background: 'primary', content: 'onPrimary' },
  accent: { background: 'accentSurface', content: 'accent' },
  success: { background: 'successSurface', content: 'success' },
  danger: { background: 'dangerSurface', content: 'danger' },
  gold: { background: 'gold', content: 'onAward' },
  silver: { background: 'silver', content: 'onAward' },
  bronze: { background: 'bronze', content: 'onAward' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type BadgeTone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { background, content } = TONES[tone];
  return (
    <Row gap="xs" background={background} style={styles.badge}>
      {icon && <Icon name={icon} color={content} size={13} />}
      <Text variant="label" color={content}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: 3 },
});
