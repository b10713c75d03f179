import { z } from 'zod';
import type { ExportedFile } from '../exports';

/** The top-level keys of the exported file, in order. */
export const EXPORT_SECTION_NAMES = [
  'account',
  'family',
  'notificationSettings',
  'topicGroups',
  'savedPlaces',
  'trips',
  'reviews',
  'amenityVotes',
  'proposedPlaces',
  'photos',
  'posts',
  'comments',
  'reactions',
  'conversations',
  'messages',
  'blocks',
  'notifications',
  'reports',
  'sanctions',
] as const;
const exportSectionNameSchema = z.enum(EXPORT_SECTION_NAMES);
export type ExportSectionName = z.infer<typeof exportSectionNameSchema>;

/** The next page starts in `sectionName`, after the document at `documentPath`. */
export const exportCursorSchema = z.object({
  sectionName: exportSectionNameSchema,
  documentPath: z.string().regex(/^[A-Za-z]{1,40}(\/[A-Za-z0-9][\w-]{0,299}){1,3}$/),
});

export const exportPageSchema = z.object({
  sections: z.partialRecord(exportSectionNameSchema, z.array(z.unknown())),
  nextCursor: exportCursorSchema.nullable(),
});
export type ExportPage = z.infer<typeof exportPageSchema>;

/** Instants are stored as epoch milliseconds, in fields whose names end in "At". */
function formatInstant(key: string, value: unknown): unknown {
  return key.endsWith('At') && typeof value === 'number' ? new Date(value).toISOString() : value;
}

export function createAccountExportFile(pages: ExportPage[], exportedAt: number): ExportedFile {
  const sections = EXPORT_SECTION_NAMES.map((name) => [
    name,
    pages.flatMap((page) => page.sections[name] ?? []),
  ]);
  return {
    fileName: 'Kinroam-my-data.json',
    mimeType: 'application/json',
    content: JSON.stringify({ exportedAt, ...Object.fromEntries(sections) }, formatInstant, 2),
  };
}
