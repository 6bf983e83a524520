export const HOME_ERROR_REASONS = [
  'unreachable',
  'timedOut',
  'busy',
  'notPermitted',
  'foregroundRequired',
  'duplicateName',
  'invalidName',
  'invalidValue',
  'emptyScene',
  'sceneFailed',
  'builtInScene',
  'noHub',
  'notFound',
  'canceled',
  'unknown',
] as const;

export type HomeErrorReason = (typeof HOME_ERROR_REASONS)[number];

/** The rejection of every `HomeGateway` call. */
export class HomeError extends Error {
  readonly reason: HomeErrorReason;

  constructor(reason: HomeErrorReason, message: string) {
    super(message);
    this.name = 'HomeError';
    this.reason = reason;
  }
}

export function getHomeErrorReason(error: unknown): HomeErrorReason {
  return error instanceof HomeError ? error.reason : 'unknown';
}

/** Whether the accessory gave no answer, as opposed to refusing the request. */
export function isNoResponseReason(reason: HomeErrorReason): boolean {
  return reason === 'unreachable' || reason === 'timedOut';
}
