import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

type AuthPageProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  illustration?: ReactNode;
}>;

export function AuthPage({ title, subtitle, illustration, children }: AuthPageProps) {
  return (
    <Screen>
      <ScrollBody>
        {illustration}
        <Column>
          <Text role="heading" variant="largeTitle">
            {title}
          </Text>
          {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
        </Column>
        {children}
      </ScrollBody>
    </Screen>
  );
}

type PagePromptProps = { question: string; label: string; onPress: () => void };

/** A link to an alternative page, at the bottom of an AuthPage. */
export function PagePrompt({ question, label, onPress }: PagePromptProps) {
  return (
    <Column justify="flex-end" style={{ flexGrow: 1 }}>
      <Row justify="center" gap="none" wraps>
        <Text variant="detail" color="secondary">
          {question}
        </Text>
        <Button label={label} variant="plain" isCompact onPress={onPress} />
      </Row>
    </Column>
  );
}
