import { z } from 'zod';

export const appConfigSchema = z.object({
  firebase: z.object({ apiKey: z.string().min(1), projectId: z.string().min(1) }),
  /** The URL under which the Functions are reachable, without a trailing slash. */
  functionsBaseUrl: z.url(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;
