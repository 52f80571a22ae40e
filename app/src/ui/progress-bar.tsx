import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="xs"
    >
      <Column background="pressed">
        <Column background="accent" style={{ width: `${percent}%`, height: 6 }} />
      </Column>
      <Text variant="caption">{label}</Text>
    </Column>
  );
}
