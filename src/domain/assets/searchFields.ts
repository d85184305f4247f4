export const ASSET_SEARCH_FIELDS = {
  asset: ['assetnum', 'description', 'barcode', 'serialNumber', 'location'],
  location: ['location', 'description', 'barcode'],
  classification: ['id', 'description'],
  audit: ['location', 'locationDescription'],
} as const;
