import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { colors } from '@/theme/colors';
import { shadows } from '@/theme/shadows';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { Car, Pin } from './types';

// What both maps draw at a point. Each mark is a square, centred on its point.

export const MARK_SIZE = 44;
const PULSE_SIZE = 180;

export const sizeOf = (pin: Pin): number => (pin.pulsing ? PULSE_SIZE : MARK_SIZE);

export function PinMark({ pin }: { pin: Pin }): ReactElement {
  const size = sizeOf(pin);
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      {pin.pulsing && <Pulse />}
      {pin.kind === 'stop' ? (
        <View
          className="h-7 w-7 items-center justify-center rounded-lg border-[3px] border-white bg-error"
          style={shadows.floating}
        >
          {pin.number === undefined ? (
            <View className="h-1.5 w-1.5 bg-white" />
          ) : (
            <Text variant="label" tone="white" allowFontScaling={false}>
              {pin.number}
            </Text>
          )}
        </View>
      ) : (
        <View className="h-11 w-11 items-center justify-center rounded-full bg-halo">
          <View className="h-5 w-5 rounded-full border-[3px] border-white bg-accent" />
        </View>
      )}
    </View>
  );
}

export function CarMark({ heading }: Pick<Car, 'heading'>): ReactElement {
  return (
    <View className="items-center justify-center" style={{ width: MARK_SIZE, height: MARK_SIZE }}>
      {heading != null && heading >= 0 && (
        <View
          className="absolute inset-0 items-center"
          style={{ transform: [{ rotate: `${heading}deg` }] }}
        >
          <View className="mt-0.5 h-3 w-3 rotate-45 bg-primary" />
        </View>
      )}
      <View className="h-8 w-8 items-center justify-center rounded-full border-2 border-white bg-primary">
        <Icon name="car" size={17} color="white" />
      </View>
    </View>
  );
}

function Pulse(): ReactElement {
  const [spread] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const loop = Animated.loop(
      // A native map redraws a marker from its layout, which the native driver bypasses.
      Animated.timing(spread, {
        toValue: 1,
        duration: 1800,
        easing: Easing.out(Easing.quad),
        useNativeDriver: false,
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [spread]);

  return (
    <>
      <View className="absolute h-24 w-24 rounded-full bg-halo" />
      <Animated.View
        style={{
          ...StyleSheet.absoluteFill,
          borderRadius: PULSE_SIZE / 2,
          backgroundColor: colors.accent,
          opacity: spread.interpolate({ inputRange: [0, 1], outputRange: [0.4, 0] }),
          transform: [{ scale: spread }],
        }}
      />
    </>
  );
}
