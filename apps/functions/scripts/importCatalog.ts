import path from 'node:path';
import { parseArgs } from 'node:util';
import { CATALOG_DIRECTORY } from './bundleFunctions';
import { importCatalogDirectory } from './catalogImport/importCatalogDirectory';

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string', default: path.join(CATALOG_DIRECTORY, 'imported') } },
  });
  const [sourceDirectory] = positionals;
  if (!sourceDirectory || positionals.length > 1) {
    throw new Error('Usage: npm run catalog:import -- <directory> [--output <directory>]');
  }
  // Relative arguments refer to the directory in which npm was invoked.
  process.chdir(process.env.INIT_CWD ?? '.');
  const { files, warnings } = await importCatalogDirectory(
    sourceDirectory,
    path.resolve(values.output),
  );
  for (const warning of warnings) console.warn(warning);
  for (const { fileName, rowCount } of files) console.log(`${fileName}: ${rowCount} rows`);
  console.log(`Installed in ${values.output}. Restart or redeploy the functions to load it.`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  console.error('Nothing was imported.');
  process.exitCode = 1;
}
