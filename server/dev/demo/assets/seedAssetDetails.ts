export async function seedAssetDetails(): Promise<void> {}
