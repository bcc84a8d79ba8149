/** The message with which AsyncStorage reports a full disk on Android. */
export const DISK_FULL_MESSAGE = 'database or disk is full (code 13 SQLITE_FULL)';

export interface StoreOperation {
  /** The name of the store's method, such as `setItem`. */
  method: string;
  /** The key or path. */
  target: string;
  isWrite: boolean;
}

/** Runs before an operation. It throws to fail the operation, or returns a promise to delay it. */
export type Interceptor = (operation: StoreOperation) => void | Promise<void>;

/** Inspection and failure injection, common to the in-memory stores. */
export interface FaultControls {
  /** Every attempted operation, oldest first. */
  operations: StoreOperation[];
  /** Replaces the interceptor; null restores normal behaviour. */
  setInterceptor(interceptor: Interceptor | null): void;
  /** Fails every write and deletion with `message`, until `setInterceptor(null)`. */
  failWrites(message?: string): void;
}

interface FaultInjector {
  controls: FaultControls;
  beginRead(method: string, target: string): Promise<void>;
  beginWrite(method: string, target: string): Promise<void>;
}

export function createFaultInjector(): FaultInjector {
  const operations: StoreOperation[] = [];
  let currentInterceptor: Interceptor | null = null;

  async function beginOperation(operation: StoreOperation): Promise<void> {
    operations.push(operation);
    await currentInterceptor?.(operation);
  }

  return {
    controls: {
      operations,
      setInterceptor(interceptor) {
        currentInterceptor = interceptor;
      },
      failWrites(message = 'Injected write failure.') {
        currentInterceptor = ({ isWrite }) => {
          if (isWrite) throw new Error(message);
        };
      },
    },
    beginRead: (method, target) => beginOperation({ method, target, isWrite: false }),
    beginWrite: (method, target) => beginOperation({ method, target, isWrite: true }),
  };
}
