/** Like `Promise.all`, but reports a failure only when no task can write any more. */
export async function waitForAllTasks<Tasks extends Promise<unknown>[] | []>(
  tasks: Tasks,
): Promise<{ [Index in keyof Tasks]: Awaited<Tasks[Index]> }> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
