export async function seedAssignments(): Promise<void> {}
