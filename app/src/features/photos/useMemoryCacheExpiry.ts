import { focusManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';

/** A stored place still names a cover that was hidden since. Without its cached image, the server is asked again. */
export function useMemoryCacheExpiry(): void {
  useEffect(() => focusManager.subscribe(() => void Image.clearMemoryCache()), []);
}
