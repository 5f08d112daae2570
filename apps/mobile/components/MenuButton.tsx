import { createContext, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** Opens the drawer. The web app has none, and so shows no menu button. */
export const OpenMenuContext = createContext<(() => void) | null>(null);

export function MenuButton({ variant }: { variant?: 'floating' }): ReactElement | null {
  const { t } = useTranslation();
  const open = useContext(OpenMenuContext);
  return (
    open && <IconButton icon="menu" variant={variant} label={t('common.menu')} onPress={open} />
  );
}
