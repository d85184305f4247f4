export async function seedRoutes(): Promise<void> {}
