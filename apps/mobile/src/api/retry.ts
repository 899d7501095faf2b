import { isAxiosError } from 'axios';

const MAX_RETRY_COUNT = 3;
const MAX_RETRY_AFTER_SEC = 10;

/** Returns the delay that a 503 asks for, or null when the request must not be repeated. */
function getRetryDelayMs(error: unknown): number | null {
  if (!isAxiosError(error) || error.response?.status !== 503) return null;
  const retryAfterSec = Number.parseInt(String(error.response.headers['retry-after']), 10);
  if (Number.isNaN(retryAfterSec) || retryAfterSec > MAX_RETRY_AFTER_SEC) return null;
  // Jitter keeps the clients that were refused together from returning together.
  return retryAfterSec * 1000 * (1 + Math.random() / 2);
}

/** Repeats `send` after a 503 with Retry-After. This is safe because creates are idempotent. */
export async function retryWhileBusy<Result>(send: () => Promise<Result>): Promise<Result> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await send();
    } catch (error) {
      const delayMs = getRetryDelayMs(error);
      if (delayMs === null || retryCount === MAX_RETRY_COUNT) throw error;
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
  }
}
