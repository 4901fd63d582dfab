import { useEffect, useEffectEvent } from 'react';
import { useScreenInfo } from '../../../navigation/screenInfo';

/** What each key does. `Undo` is Control or Command with Z. */
export function useShortcuts(shortcuts: Partial<Record<string, () => void>>) {
  const { inView } = useScreenInfo();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const isChord = event.ctrlKey || event.metaKey;
    const name = isChord ? event.key === 'z' && 'Undo' : event.key;
    const action = name && !event.altKey && !event.shiftKey && shortcuts[name];
    if (action && inView && !document.querySelector('[aria-modal="true"]')) {
      event.preventDefault();
      action();
    }
  });
  useEffect(() => {
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, []);
}
