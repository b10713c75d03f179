import {
  EXPORT_SECTION_NAMES,
  exportAccountDataContract,
  type ExportPage,
} from '@kinroam/domain/account-data';
import { DAY_MS } from '@kinroam/domain/time';
import { defineMemberOperation } from '../core/operation';
import type { RateLimit } from '../core/rateLimits';
import { countExportRequest } from './countExportRequest';
import { createSectionReaders } from './exportSections';

/** Most exports are one page. */
const EXPORT_PAGE_LIMIT: RateLimit = { name: 'exportPages', maxCount: 300, windowMs: DAY_MS };

/** Reads the sections in order from the cursor, and stops at the first that has more records than fit. */
export const exportAccountData = defineMemberOperation(
  exportAccountDataContract,
  async (context, { cursor }) => {
    await countExportRequest(context, EXPORT_PAGE_LIMIT);

    const readers = createSectionReaders(context);
    const firstIndex = cursor === null ? 0 : EXPORT_SECTION_NAMES.indexOf(cursor.sectionName);
    const sections: ExportPage['sections'] = {};
    for (const sectionName of EXPORT_SECTION_NAMES.slice(firstIndex)) {
      const previousPath = sectionName === cursor?.sectionName ? cursor.documentPath : null;
      const { records, lastPath } = await readers[sectionName](previousPath);
      sections[sectionName] = records;
      if (lastPath !== null) return { sections, nextCursor: { sectionName, documentPath: lastPath } };
    }
    return { sections, nextCursor: null };
  },
  { memory: '512MiB', concurrency: 5 },
);
