import './shell/shell.css';
import './adapters/standIns.css';

import { noop } from 'es-toolkit/function/noop';
import { registerRootComponent } from 'expo';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { App } from '../../src/App';
import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import { installFontScale } from './fontScale';
import { preventScrollAfterLongPress } from './longPress';
import { PreviewShell } from './shell/PreviewShell';

// A browser has no hardware Back, and react-native-web logs an error for each modal that asks.
BackHandler.addEventListener = () => ({ remove: noop });

// react-native-web lacks this method.
AccessibilityInfo.announceForAccessibilityWithOptions = noop;

installFontScale();
preventScrollAfterLongPress();

const adapters = createPreviewAdapters();

registerRootComponent(() => (
  <PreviewShell>
    <App adapters={adapters} />
  </PreviewShell>
));
