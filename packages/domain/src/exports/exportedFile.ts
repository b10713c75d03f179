export interface ExportedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

const MAX_BASE_NAME_LENGTH = 50;

/** Keeps only letters and digits of `title`, so that the result is a valid file name on every system. */
export function toFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Kinroam'];
  return `${[...words.join('-')].slice(0, MAX_BASE_NAME_LENGTH).join('')}.${extension}`;
}

/** Normalises line breaks, and removes the code points that XML or iCalendar forbids. */
export function toExportText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/(?![\n\t])[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, '');
}
