import type { MediaSize } from '@reencuentro/contracts/media';

import { ApiError } from '#http/api-error';

export function getObjectName(key: string, size: MediaSize): string {
  return `${key}.${size}`;
}

export function throwStorageError(cause: unknown): never {
  throw new ApiError('service_unavailable', 'media storage is unavailable', { cause });
}
