export const workOrderChanges = {
  changeStatus: 'Set status to {{status}}',
  createLabor: 'Log {{hours, number}} h of labor',
  unknownWorkOrder: 'Work order',
} as const;
