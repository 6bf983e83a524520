import { HomeError } from '@/domain/home/HomeError';

export const RESPONSE_TIMEOUT_MS = 10_000;

/** Rejects with the `timedOut` reason unless `request` settles within `timeoutMs`. */
export function withTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number = RESPONSE_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new HomeError('timedOut', `The request did not settle within ${timeoutMs} ms`));
    }, timeoutMs);
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
