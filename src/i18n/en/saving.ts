export const saving = {
  queued: '{{message}} · waiting to sync',
  notSaved: 'Not saved',
  queueFull:
    'This device holds as many changes as one sync can carry. Sync first, then save again.',
  changeLocked: 'This change has already been sent, so it can no longer be changed here.',
  storageFailed: 'Could not save on this device. Free up some storage, then try again.',
  anotherUser: 'Someone else',
  conflictMessage:
    '{{name}} changed this record after you opened it. Re-apply puts your change on top of theirs.',
  reapply: 'Re-apply my change',
  keepTheirs: 'Not now',
  syncOutcome: {
    applied: 'Sync complete',
    unanswered: 'Could not sync. Your changes are safe on this device.',
  },
} as const;
