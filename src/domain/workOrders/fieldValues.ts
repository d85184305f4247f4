import type { Schemas } from '../../api/types';

/** From the most urgent. */
export const PRIORITIES = [1, 2, 3, 4, 5];

export const WORK_TYPES: Schemas['WorkType'][] = ['CM', 'PM', 'EM', 'PDM', 'INSP'];
export const REPAIR_WORK_TYPES: Schemas['WorkType'][] = ['CM', 'EM'];

export const MAX_DESCRIPTION_LENGTH = 200;
