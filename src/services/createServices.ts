import { createI18n } from '../i18n/createI18n';
import type { ServiceAdapters } from '../platform/serviceAdapters';
import { AuthService } from './auth/AuthService';
import { TokenStorage } from './auth/TokenStorage';
import type { AppContext } from './context';
import { DeviceSettings } from './DeviceSettings';

export interface Services extends AppContext {
  auth: AuthService;
}

/** Builds the app's services without starting anything. Call `auth.restoreSession` next. */
export function createServices(adapters: ServiceAdapters): Services {
  const context: AppContext = {
    adapters,
    i18n: createI18n(),
    settings: new DeviceSettings(adapters.settings),
    tokens: new TokenStorage(adapters.secureStore),
  };
  return { ...context, auth: new AuthService(context) };
}
