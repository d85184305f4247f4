export const ASSET_SEARCH_FIELDS = {} as const;
