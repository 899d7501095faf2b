import type { Canceled, Failed } from '../results';

/** Native modules reject with plain objects as well as with `Error` instances. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

export function classifyDialogError(error: unknown, cancelCode: string): Canceled | Failed {
  return { status: hasErrorCode(error, cancelCode) ? 'canceled' : 'failed' };
}
