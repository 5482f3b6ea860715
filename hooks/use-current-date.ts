import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './use-app-context';

/** Updates when the app returns to the foreground, since a screen can stay open for days. */
export function useCurrentDate(): Date {
  const services = useServices();
  const [date, setDate] = useState(() => services.getCurrentDate());

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setDate(services.getCurrentDate());
    });
    return () => subscription.remove();
  }, [services]);

  return date;
}
