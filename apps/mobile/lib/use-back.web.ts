import { useEffect, useEffectEvent } from 'react';

/** In a browser, Escape goes back a step. */
export function useBack(goBack: () => void): void {
  const onBack = useEffectEvent(goBack);
  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') onBack();
    };
    // Text fields stop their keys from bubbling.
    window.addEventListener('keydown', onKey, { capture: true });
    return () => window.removeEventListener('keydown', onKey, { capture: true });
  }, []);
}
