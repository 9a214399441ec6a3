import type { ReactNode } from 'react';
import { Card } from './Card';
import { Section } from './Section';
import { Text } from './Text';

/** A titled card of free text, omitted when `text` is empty. */
export function TextSection({ title, text }: { title: string; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}
