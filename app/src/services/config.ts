import { z } from 'zod';

const appConfigSchema = z.object({
  firebase: z.object({
    apiKey: z.string('FIREBASE_API_KEY is not set.'),
    projectId: z.string('FIREBASE_PROJECT_ID is not set.'),
  }),
  /** The URL under which the Functions are reachable, without a trailing slash. */
  functionsBaseUrl: z.string('FUNCTIONS_BASE_URL is not set.'),
});
export type AppConfig = z.infer<typeof appConfigSchema>;

/** `extra` is embedded by app.config.js, which checks the format of each setting. */
export function parseAppConfig(extra: object | undefined): AppConfig {
  return appConfigSchema.parse({ firebase: {}, ...extra });
}
