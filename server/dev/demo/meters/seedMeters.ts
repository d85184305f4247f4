export async function seedMeters(): Promise<void> {}
