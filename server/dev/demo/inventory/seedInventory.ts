export async function seedInventory(): Promise<void> {}
