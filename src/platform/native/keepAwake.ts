import { noop } from 'es-toolkit/function/noop';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeAdapter } from '../serviceAdapters';

// On Android both calls reject once the activity is gone, when there is no screen to keep on.
export const keepAwake: KeepAwakeAdapter = {
  acquireLock() {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(noop);
    return () => {
      deactivateKeepAwake(tag).catch(noop);
    };
  },
};
