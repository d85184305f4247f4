import { useEffect } from 'react';

import { useUserServices } from './useServices';

/** Keeps the app from switching to Online, and reloading, under a form that is being edited. */
export function useOpenFormRegistration(): void {
  const { connection } = useUserServices();
  useEffect(() => connection.registerOpenForm(), [connection]);
}
