import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { onKeys } from '@/components/on-keys';
import { Spinner } from '@/components/Spinner';

interface DutySwitchProps {
  value: boolean;
  busy: boolean;
  onChange: (online: boolean) => void;
}

/** Larger than a settings switch, for a phone in a dashboard mount. */
export function DutySwitch({ value, busy, onChange }: DutySwitchProps): ReactElement {
  const { t } = useTranslation();
  const toggle = (): void => onChange(!value);
  return (
    <Pressable
      role="switch"
      aria-label={t('driver.home.online')}
      aria-checked={value}
      aria-busy={busy}
      disabled={busy}
      onPress={toggle}
      className={`w-20 rounded-full p-1 active:opacity-70 ${value ? 'items-end bg-primary' : 'items-start bg-idle'}`}
      {...onKeys({ ' ': toggle })}
    >
      <View className="h-10 w-10 items-center justify-center rounded-full bg-white">
        {busy ? <Spinner /> : <Icon name="power" size={22} color={value ? 'primary' : 'muted'} />}
      </View>
    </Pressable>
  );
}
