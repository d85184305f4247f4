import type { Transaction } from '../../../api/types';
import { findDependents, getCreatedIds } from '../dependents';
import type { Change } from '../types';

function buildTransaction(localId: string, change: Change): Transaction {
  return { ...change, localId, createdAt: '2027-01-05T09:00:00.000Z' };
}

function buildCreation(woId: string, parentWoId?: string) {
  const payload = { woId, parentWoId, description: 'Tighten guard', priority: 3 };
  return buildTransaction(`create-${woId}`, { kind: 'workOrder.create', payload });
}

function buildNote(woId: string) {
  return buildTransaction(`note-${woId}`, { kind: 'note.create', payload: { woId, text: 'Worn' } });
}

it('counts the new work order among the IDs that its creation makes', () => {
  expect(getCreatedIds(buildCreation('a'))).toEqual(['create-a', 'a']);
});

it('finds the changes to a new work order, and no others', () => {
  const transactions = [buildCreation('a'), buildNote('a'), buildNote('b')];

  expect(findDependents(transactions, 'create-a')).toEqual([buildNote('a')]);
});

it('follows a chain of follow-ups', () => {
  const dependents = [buildCreation('b', 'a'), buildNote('b')];

  expect(findDependents([buildCreation('a'), ...dependents], 'create-a')).toEqual(dependents);
});

it('keeps the changes to the parent of a discarded follow-up', () => {
  const transactions = [buildCreation('a'), buildCreation('b', 'a'), buildNote('a')];

  expect(findDependents(transactions, 'create-b')).toEqual([]);
});

it('finds the deletion of a queued labor entry', () => {
  const labor = buildTransaction('labor', {
    kind: 'labor.create',
    payload: { woId: 'a', hours: 1, startAt: '2027-01-05T08:00:00.000Z' },
  });
  const deletion = buildTransaction('deletion', {
    kind: 'labor.delete',
    payload: { woId: 'a', laborLocalId: 'labor' },
  });

  expect(findDependents([labor, deletion], 'labor')).toEqual([deletion]);
});
