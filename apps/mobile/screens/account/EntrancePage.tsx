import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';

interface EntrancePageProps {
  title: string;
  intro: string;
  /** The other form, linked at the foot. */
  other: { question: string; label: string; onPress: () => void };
  children: ReactNode;
}

export function EntrancePage({ title, intro, other, children }: EntrancePageProps): ReactElement {
  return (
    <Page>
      <View role="main" className="grow gap-4 pt-6 md:justify-center">
        <Logo size={56} />
        <View className="mb-2 mt-2 gap-2">
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text tone="muted">{intro}</Text>
        </View>
        {children}
        <View className="grow flex-row flex-wrap content-end items-center justify-center md:grow-0">
          <Text tone="muted">{other.question}</Text>
          <Button variant="plain" className="-mx-2" label={other.label} onPress={other.onPress} />
        </View>
      </View>
    </Page>
  );
}
