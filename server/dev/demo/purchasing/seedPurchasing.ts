export async function seedPurchasing(): Promise<void> {}
