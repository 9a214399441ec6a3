import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { AppError, LIMITS } from '@shelfwyrm/types';
import BlobUtil from 'react-native-blob-util';
import type { PickedDocument } from '../types';
import { fileStore } from './fileStore';
import { convertUriToPath } from './fileUri';

const LOCAL_FILE_NAME = 'import.csv';

/** On Android a picked URI belongs to a content provider, which may have to download the file. */
async function readLocalCopy(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error')
    throw new Error(`Cannot copy the picked document: cause=${copy.copyError}`);

  const path = convertUriToPath(copy.localUri);
  try {
    // A provider may report no size, and reading a large file as base64 exhausts memory.
    const { size } = await BlobUtil.fs.stat(path);
    if (size > LIMITS.importBytes)
      throw new AppError('import_too_large', `Local copy exceeds importBytes: size=${size}`);
    return await fileStore.readBytes(copy.localUri);
  } finally {
    await BlobUtil.fs.unlink(path).catch(console.warn);
  }
}

/** Providers label CSV files with many different types, so the picker does not filter by type. */
export async function pickDocument(): Promise<PickedDocument | null> {
  try {
    const [{ uri, name, size }] = await pick({ mode: 'import' });
    return {
      fileName: name ?? LOCAL_FILE_NAME,
      byteCount: size,
      readBytes: () => readLocalCopy(uri),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
