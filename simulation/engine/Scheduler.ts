import { setImmediate } from 'node:timers/promises';

import { remove } from 'es-toolkit';
import { vi } from 'vitest';

const STEP_DURATION_MS = 1_000;

type Task = () => Promise<unknown> | void;

/**
 * Runs the network's tasks one at a time, each once every app is waiting. With fake timers and a
 * synchronous SQLite, that makes the order of events the same whenever a scenario is run.
 */
export class Scheduler {
  private readonly readyTasks: Task[] = [];
  private readonly delayedTasks: { task: Task; dueStepIndex: number }[] = [];
  private stepIndex = 0;

  addTask(task: Task): void {
    this.readyTasks.push(task);
  }

  addDelayedTask(task: Task, delayStepCount: number): void {
    this.delayedTasks.push({ task, dueStepIndex: this.stepIndex + delayStepCount });
  }

  /** Lets `operation` continue during later steps. If it rejects, the run fails. */
  watchOperation(operation: Promise<unknown>): void {
    operation.catch((error: unknown) => this.addTask(() => Promise.reject(error)));
  }

  /** Runs the ready tasks, and throws if that does not complete `operation`. */
  async completeOperation<Result>(operation: Promise<Result>): Promise<Result> {
    this.watchOperation(operation);
    await this.runReadyTasks();
    const blockedError = new Error('The operation is blocked, with no request left to deliver');
    return Promise.race([operation, Promise.reject(blockedError)]);
  }

  async finishStep(): Promise<void> {
    await this.runReadyTasks();
    const dueTasks = remove(
      this.delayedTasks,
      ({ dueStepIndex }) => dueStepIndex <= this.stepIndex,
    );
    for (const { task } of dueTasks) this.addTask(task);
    this.stepIndex += 1;
    vi.advanceTimersByTime(STEP_DURATION_MS);
    await this.runReadyTasks();
  }

  async finishDelayedTasks(): Promise<void> {
    while (this.delayedTasks.length > 0) await this.finishStep();
  }

  private async runReadyTasks(): Promise<void> {
    for (;;) {
      // Between two requests an app runs on microtasks alone, and these precede an immediate.
      await setImmediate();
      const task = this.readyTasks.shift();
      if (!task) return;
      await task();
    }
  }
}
