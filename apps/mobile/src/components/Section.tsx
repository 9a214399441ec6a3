import type { ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <Stack gap="sm">
      <Text role="heading" variant="caption" color="muted">
        {title}
      </Text>
      {children}
      {footnote !== undefined && (
        <Text variant="small" color="muted">
          {footnote}
        </Text>
      )}
    </Stack>
  );
}
