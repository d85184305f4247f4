export const workOrderStatus = {
  WAPPR: 'Awaiting approval',
  APPR: 'Approved',
  WMATL: 'Waiting on parts',
  INPRG: 'In progress',
  COMP: 'Completed',
  CLOSE: 'Closed',
  CAN: 'Cancelled',
} as const;
