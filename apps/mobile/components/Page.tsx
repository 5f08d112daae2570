import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';

interface PageProps {
  title?: string;
  /** Controls before and after the title. */
  left?: ReactNode;
  right?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

const COLUMN = 'w-full max-w-page self-center';

/** A screen with no map. The app's frame keeps it clear of the keyboard. */
export function Page({
  title,
  left,
  right,
  footer,
  scroll = true,
  children,
}: PageProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-white" style={{ paddingTop: top, paddingBottom: bottom }}>
      {title || left || right ? (
        <View className={`min-h-16 flex-row items-center gap-3 px-5 py-2 ${COLUMN}`}>
          {left}
          <View className="flex-1">
            {title ? (
              <Text role="heading" variant="heading">
                {title}
              </Text>
            ) : null}
          </View>
          {right}
        </View>
      ) : null}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={`grow gap-4 px-5 pb-5 pt-2 ${COLUMN}`}
        >
          {children}
        </ScrollView>
      ) : (
        <View className={`flex-1 ${COLUMN}`}>{children}</View>
      )}
      {footer ? <View className={`gap-2 px-5 pb-4 pt-2 ${COLUMN}`}>{footer}</View> : null}
    </View>
  );
}
