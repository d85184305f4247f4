export const WORK_ORDER_SEARCH_FIELDS = {
  workOrder: [
    'wonum',
    'description',
    'assetnum',
    'assetDescription',
    'location',
    'locationDescription',
  ],
} as const;
