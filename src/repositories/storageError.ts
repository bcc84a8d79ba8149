type StorageErrorReason = 'disk-full' | 'write-failed';

/** SQLite, POSIX, Cocoa (NSFileWriteOutOfSpaceError is code 640) and Web Storage, in this order. */
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|Code=640\b|quota/i;

/** A change did not become durable. `cause` is the error of the underlying store. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly reason: StorageErrorReason;

  constructor(reason: StorageErrorReason, options?: ErrorOptions) {
    super(`The storage operation failed: ${reason}.`, options);
    this.reason = reason;
  }
}

/** Throws `cause` as a `StorageError`. The native stores report a full disk only in the message. */
export function throwStorageError(cause: unknown): never {
  const reason = DISK_FULL_PATTERN.test(String(cause)) ? 'disk-full' : 'write-failed';
  throw new StorageError(reason, { cause });
}
