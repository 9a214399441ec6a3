import { fromByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { SharedFile } from '../types';
import { convertPathToUri } from './fileUri';

export async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  // The library's Android FileProvider exposes the cache directory, but not the document directory.
  const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
  await BlobUtil.fs.writeFile(path, fromByteArray(bytes), 'base64');
  await Share.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
}
