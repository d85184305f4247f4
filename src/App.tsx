import { useEffect, useState, type ReactElement } from 'react';

import { AppProviders } from './components/AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformAdapters } from './platform/platformAdapters';
import { createServices } from './services/createServices';

export function App({ adapters }: { adapters: PlatformAdapters }): ReactElement {
  const [services] = useState(() => createServices(adapters));
  // Android can destroy the activity and keep the JavaScript runtime, with its timers, alive.
  useEffect(() => () => void services.auth.closeUserServices(), [services]);

  return (
    <AppProviders adapters={adapters} services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
