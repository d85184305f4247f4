import { secondsInDay, secondsInMinute } from 'date-fns/constants';
import { getTableName } from 'drizzle-orm';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { loginCounters } from '../../database/schema/security.js';
import { hashJson } from '../../hash.js';
import { ApiError } from '../../http/errors.js';

const WINDOW_SECONDS = 15 * secondsInMinute;
const KNOWN_PAIR_SECONDS = 90 * secondsInDay;
const MAX_FAILURE_COUNTS = { pair: 10, username: 50, address: 300 };

interface Counter {
  limiter: RateLimiterPostgres;
  key: string;
}

function createLimiter(
  pool: pg.Pool,
  keyPrefix: string,
  points: number,
  duration = WINDOW_SECONDS,
): RateLimiterPostgres {
  const table = { tableName: getTableName(loginCounters), tableCreated: true };
  return new RateLimiterPostgres({ storeClient: pool, ...table, keyPrefix, points, duration });
}

async function countAttempt({ limiter, key }: Counter): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const seconds = Math.ceil(error.msBeforeNext / 1000);
    const minutes = Math.ceil(seconds / secondsInMinute);
    const message = `Too many failed attempts. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`;
    throw new ApiError(429, 'tooManyAttempts', message, { 'Retry-After': String(seconds) });
  }
}

/**
 * Limits wrong passwords per pair of username and address, per username and per address, with
 * counters that all instances share. A pair that has signed in before is subject to the first limit
 * only, so neither a colleague behind the same address nor a stranger elsewhere can lock it out.
 */
export class LoginLimiter {
  private readonly pairFailures: RateLimiterPostgres;
  private readonly usernameFailures: RateLimiterPostgres;
  private readonly addressFailures: RateLimiterPostgres;
  private readonly knownPairs: RateLimiterPostgres;

  constructor(pool: pg.Pool) {
    this.pairFailures = createLimiter(pool, 'pair', MAX_FAILURE_COUNTS.pair);
    this.usernameFailures = createLimiter(pool, 'username', MAX_FAILURE_COUNTS.username);
    this.addressFailures = createLimiter(pool, 'address', MAX_FAILURE_COUNTS.address);
    this.knownPairs = createLimiter(pool, 'knownPair', 1, KNOWN_PAIR_SECONDS);
  }

  /** Runs `verify`, which throws for a wrong password, or throws a 429 without running it. */
  async limitAttempt<Result>(
    username: string,
    address: string,
    verify: () => Promise<Result>,
  ): Promise<Result> {
    // Keys are hashed, because users sometimes type a password into the username field.
    const pairKey = hashJson([username, address]);
    const sharedCounters: Counter[] = (await this.knownPairs.get(pairKey))
      ? []
      : [
          { limiter: this.addressFailures, key: hashJson([address]) },
          { limiter: this.usernameFailures, key: hashJson([username]) },
        ];

    // Counting first, and undoing it on success, keeps concurrent attempts within the limits.
    await countAttempt({ limiter: this.pairFailures, key: pairKey });
    for (const counter of sharedCounters) await countAttempt(counter);
    const result = await verify();

    await this.pairFailures.delete(pairKey);
    for (const { limiter, key } of sharedCounters) await limiter.reward(key);
    await this.knownPairs.set(pairKey, 1, KNOWN_PAIR_SECONDS);
    return result;
  }
}
