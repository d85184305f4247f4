import { useAppNavigation, useOpenTab } from '../hooks/useAppNavigation';
import { useProfile } from '../hooks/useProfile';
import { MODULES, type AppModule } from './modules';

interface PermittedModules {
  modules: AppModule[];
  mainModule: AppModule | undefined;
}

export function useModules(): PermittedModules {
  const { securityApps, grants } = useProfile();
  const modules = MODULES.filter(
    ({ app, grant }) => securityApps.includes(app) && (!grant || grants.includes(grant)),
  );
  return { modules, mainModule: modules[0] };
}

export function useOpenModule(): (appModule: AppModule) => void {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { mainModule } = useModules();
  return (appModule) =>
    appModule === mainModule ? openTab('Main') : navigation.navigate(appModule.route);
}
