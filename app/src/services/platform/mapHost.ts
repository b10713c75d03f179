import { useQuery } from '@tanstack/react-query';
import { useEffect, type Ref } from 'react';

export interface MapHostHandle {
  postMessage(json: string): void;
}

export interface MapHostProps {
  ref: Ref<MapHostHandle>;
  label: string;
  onMessage(json: string): void;
  /** The page could not be loaded, or its process keeps ending. */
  onError(): void;
}

/** The page's HTML, or undefined while it is read. Calls `onError` when it cannot be read. */
export function usePageHtml(readHtml: () => Promise<string>, onError: () => void): string | undefined {
  const { data, isError, isFetching } = useQuery({
    queryKey: ['device', 'mapPage'],
    queryFn: readHtml,
    staleTime: Infinity,
  });
  useEffect(() => {
    if (isError && !isFetching) onError();
  }, [isError, isFetching, onError]);
  return data;
}
