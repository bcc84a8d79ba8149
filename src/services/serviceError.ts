export type ServiceFailure =
  'offline' | 'timeout' | 'unavailable' | 'unsupported-language' | 'undetected-language';

export class ServiceError extends Error {
  constructor(readonly failure: ServiceFailure) {
    super(`The backend request failed: ${failure}`);
    this.name = 'ServiceError';
  }
}

export function getServiceFailure(error: unknown): ServiceFailure {
  return error instanceof ServiceError ? error.failure : 'unavailable';
}
