import { useState } from 'react';

interface QueryOutcome {
  error: Error | null;
  isSuccess: boolean;
  isPlaceholderData: boolean;
  errorUpdatedAt: number;
}

export interface DirectoryFailure {
  error: Error;
  failedAt: number;
}

/** The last failure, kept until a request succeeds, so that cached places stay while the next one is pending. */
export function useDirectoryFailure(query: QueryOutcome): DirectoryFailure | null {
  const [failure, setFailure] = useState<DirectoryFailure | null>(null);
  if (query.error && query.error !== failure?.error) {
    setFailure({ error: query.error, failedAt: query.errorUpdatedAt });
  }
  if (failure && query.isSuccess && !query.isPlaceholderData) setFailure(null);
  return failure;
}
