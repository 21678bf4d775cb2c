import { DomainError, isErrorCode, type ErrorCode, type ErrorDetails } from '@oriole/domain';
import { FirebaseError } from 'firebase/app';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'permission-denied': 'permission_denied',
  unauthenticated: 'unauthenticated',
  'deadline-exceeded': 'timeout',
  'resource-exhausted': 'rate_limited',
  unavailable: 'network_unavailable',
  'auth/network-request-failed': 'network_unavailable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/deadline-exceeded': 'timeout',
  'functions/resource-exhausted': 'rate_limited',
  'functions/unavailable': 'network_unavailable',
  // The SDK reports a failed fetch this way. The server's own internal errors carry `details.code`.
  'functions/internal': 'network_unavailable',
};

function isServerRefusal(details: unknown): details is ErrorDetails & { code: ErrorCode } {
  return typeof details === 'object' && details !== null && 'code' in details && isErrorCode(details.code);
}

export function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  if (!(error instanceof FirebaseError)) {
    return new DomainError('internal', String(error));
  }
  if ('details' in error && isServerRefusal(error.details)) {
    const { code, ...details } = error.details;
    return new DomainError(code, error.message, details);
  }
  return new DomainError(ERROR_CODES_BY_FIREBASE_CODE[error.code] ?? 'internal', `${error.code}: ${error.message}`);
}

export function isConnectionError(error: DomainError): boolean {
  return error.code === 'network_unavailable' || error.code === 'timeout';
}
