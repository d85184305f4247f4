export const PURCHASING_SEARCH_FIELDS = {
  requisition: ['prnum', 'description'],
  purchaseOrder: ['ponum', 'description', 'vendor'],
  approvalLimit: [],
} as const;
