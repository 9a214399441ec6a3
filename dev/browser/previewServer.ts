import { build, createServer, preview } from 'vite';
import type { RegisterCleanup } from '../commands/runCommand';
import { createViteConfig } from './viteConfig';

/** Serves the browser preview from source, with hot reloading. */
export async function serveLivePreview(
  portOffset: number,
  registerCleanup: RegisterCleanup,
): Promise<void> {
  const server = await createServer(createViteConfig(portOffset, 'development'));
  registerCleanup(() => server.close());
  await server.listen();
}

/** Builds the browser preview with optimizations and serves the result. */
export async function serveBuiltPreview(
  portOffset: number,
  registerCleanup: RegisterCleanup,
): Promise<void> {
  await build(createViteConfig(portOffset, 'production'));
  const server = await preview(createViteConfig(portOffset, 'production'));
  registerCleanup(() => server.close());
}
