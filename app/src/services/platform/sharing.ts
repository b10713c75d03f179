import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface SharedFile {
  /** A file name without a directory. */
  fileName: string;
  mimeType: string;
  content: string;
  /** How `content` represents the file's bytes. Defaults to `utf8`. */
  encoding?: 'utf8' | 'base64';
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** A shared file stays until this call, because the receiving app can read it after the sheet has closed. */
  deleteSharedFiles(): Promise<void>;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export const sharingService: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ fileName, mimeType, content, encoding = 'utf8' }) {
    getSharedDirectory().create({ idempotent: true });
    const file = new File(getSharedDirectory(), fileName);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },
  async deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
