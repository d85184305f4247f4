import { vi } from 'vitest';

// Each test file evaluates the project's modules again, so `testServer.ts` gives it a new database.
// Packages stay loaded in the worker.
vi.resetModules();
