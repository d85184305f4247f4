import { keepAwake } from '../keepAwake';

const mockActiveTags = new Set<string>();
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

it('keeps the screen on until the last of two locks is released', () => {
  const releaseFirstLock = keepAwake.acquireLock();
  const releaseSecondLock = keepAwake.acquireLock();

  releaseFirstLock();
  expect(mockActiveTags.size).toBe(1);

  releaseSecondLock();
  expect(mockActiveTags.size).toBe(0);
});
