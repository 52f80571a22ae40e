import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services-context';

/** On return to the foreground, refetches stale queries (permissions included) and rereads the phone's language. */
export function useForegroundRefresh(): void {
  const { getLocale, i18n } = useServices();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active' && i18n.language !== getLocale()) void i18n.changeLanguage(getLocale());
    });
    return () => subscription.remove();
  }, [getLocale, i18n]);
}
