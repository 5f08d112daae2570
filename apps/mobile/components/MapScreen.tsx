import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/theme/shadows';
import { MenuButton } from './MenuButton';

interface MapScreenProps {
  map: ReactNode;
  /** Floats at the top left. The menu button by default. */
  left?: ReactNode;
  /** Floats at the top, usually a StatusPill. */
  status?: ReactNode;
  /** Floats just above the sheet, at the right. */
  action?: ReactNode;
  /** Stays in view at the foot of the sheet. */
  footer?: ReactNode;
  /** How much of a phone the sheet takes: what its content needs up to a limit, or all of it. */
  sheet?: keyof typeof SHEETS;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

const SHEETS = {
  fit: '-mt-7 max-h-[70%] rounded-t-sheet',
  tall: '-mt-7 max-h-[70%] rounded-t-sheet short:max-h-[86%]',
  full: 'h-full',
} as const;

/** A map with a sheet over its foot. In a wide window the sheet is a panel at the left. */
export function MapScreen({
  map,
  left = <MenuButton variant="floating" />,
  status,
  action,
  footer,
  sheet = 'fit',
  scroll = true,
  children,
}: MapScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    // The sheet comes first, so that the keyboard and screen readers reach it before the map.
    <View className="flex-1 flex-col-reverse bg-ground md:flex-row">
      <View
        className={`z-10 bg-white md:mt-0 md:h-full md:!max-h-full md:w-panel md:rounded-none md:pt-5 ${SHEETS[sheet]}`}
        style={[shadows.sheet, { paddingBottom: bottom }]}
      >
        {sheet !== 'full' ? (
          <View className="my-3 h-1 w-10 self-center rounded-full bg-line md:hidden" />
        ) : (
          <View className="md:hidden" style={{ height: top + 10 }} />
        )}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 px-5 pb-3"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="shrink grow">{children}</View>
        )}
        {footer ? <View className="gap-2 px-5 pb-4 pt-2">{footer}</View> : null}
      </View>
      <View className="flex-1">
        {map}
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 flex-row items-center gap-2"
          style={{ top: top + 12 }}
        >
          <View className="min-h-12 w-12">{left}</View>
          <View pointerEvents="none" className="flex-1 items-center">
            {status}
          </View>
          <View pointerEvents="none" className="w-12" />
        </View>
        {action ? <View className="absolute bottom-14 right-4">{action}</View> : null}
      </View>
    </View>
  );
}
