import { createContext, use } from 'react';

/** Tells the user that an operation failed, such as a write to a full disk. */
export type ErrorReporter = (error: unknown) => void;

export const ErrorReporterContext = createContext<ErrorReporter | null>(null);

export function useErrorReporter(): ErrorReporter {
  const reportError = use(ErrorReporterContext);
  if (reportError === null) throw new Error('useErrorReporter requires an ErrorReporterContext.');
  return reportError;
}
