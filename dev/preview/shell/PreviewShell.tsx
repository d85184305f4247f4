import type { ReactElement, ReactNode } from 'react';

import { darkTheme, fonts, lightTheme, type ColorName } from '../../../src/constants/theme';
import { isMenuVisible } from '../config';
import { PreviewMenu } from './PreviewMenu';
import { SystemDialog } from './SystemDialog';
import { useTabLock } from './useTabLock';

/** The app's theme as CSS custom properties. They go on `:root`, since a sheet is outside the shell. */
const THEME_DECLARATIONS = [
  ...Object.entries(lightTheme.colors).map(
    ([name, lightColor]) =>
      `--${name}: light-dark(${lightColor}, ${darkTheme.colors[name as ColorName]});`,
  ),
  ...Object.entries(fonts).map(([name, family]) => `--font-${name}: ${family}, sans-serif;`),
].join('');

export function PreviewShell({ children }: { children: ReactNode }): ReactElement {
  const { hasLock } = useTabLock();
  return (
    <div className="preview-shell">
      <style>{`:root { ${THEME_DECLARATIONS} }`}</style>
      {hasLock ? (
        <>
          {isMenuVisible && <PreviewMenu />}
          <div className="preview-app">{children}</div>
          <SystemDialog />
        </>
      ) : (
        <div className="preview-second-tab">
          <h2>Keyway is open in another tab</h2>
          <p>
            Close that tab and this one takes over. To try two devices at once, use a second browser
            profile.
          </p>
        </div>
      )}
    </div>
  );
}
