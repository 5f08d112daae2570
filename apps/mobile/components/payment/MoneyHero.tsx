import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import type { Tone } from '../tones';

export interface HeroLook {
  /** `busy` draws a spinner. With no icon, the figure leads. */
  icon?: IconName | 'busy';
  tone?: Tone;
}

interface MoneyHeroProps extends HeroLook {
  title: string;
  amount: string;
  message: string;
  /** A screen reader breaks off to read it. */
  urgent?: boolean;
}

const SHORT_SCREEN = 700;
/** The most characters of the large figure that fit across a 320-point phone. */
const LONG_AMOUNT = 11;

/** What has happened to the money, how much it is, and what to do next. */
export function MoneyHero(props: MoneyHeroProps): ReactElement {
  const { icon, tone, title, amount, message, urgent = false } = props;
  const { width, height } = useWindowDimensions();
  const size = height < SHORT_SCREEN ? 56 : 88;
  const cramped = amount.length > LONG_AMOUNT * (width / 320);
  return (
    <View className="items-center gap-3 pb-1">
      {icon === 'busy' ? (
        <View
          className="items-center justify-center rounded-full bg-accent-soft"
          style={{ width: size, height: size }}
        >
          <Spinner size={height < SHORT_SCREEN ? 'small' : 'large'} color="accent" />
        </View>
      ) : (
        icon && <IconDisc icon={icon} tone={tone} size={size} />
      )}
      <View
        role={urgent ? 'alert' : 'status'}
        aria-live={urgent ? undefined : 'polite'}
        className="gap-1 self-stretch"
      >
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text
          testID="amount"
          variant={cramped ? 'display' : 'figure'}
          tone="primary"
          tabular
          className="text-center"
        >
          {amount}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
    </View>
  );
}
