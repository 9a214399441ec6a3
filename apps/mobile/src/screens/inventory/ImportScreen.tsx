import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import type { ImportJob } from '@/features/importExport/createImportJob';
import { ImportPreview } from '@/features/importExport/ImportPreview';
import { ImportRun } from '@/features/importExport/ImportRun';
import { ImportSource, type ImportFile } from '@/features/importExport/ImportSource';

export function ImportScreen(): ReactNode {
  const [file, setFile] = useState<ImportFile | null>(null);
  const [job, setJob] = useState<ImportJob | null>(null);
  return (
    <Screen title="Import">
      {!file && <ImportSource onOpened={setFile} />}
      {file && !job && (
        <ImportPreview file={file} onConfirm={setJob} onCancel={() => setFile(null)} />
      )}
      {job && (
        <ScrollBody>
          <ImportRun job={job} />
        </ScrollBody>
      )}
    </Screen>
  );
}
