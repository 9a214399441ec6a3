import type { HttpTransport } from '@/platform/types';

/** The HTTP transport of the browser preview and of Node. */
export const fetchTransport: HttpTransport = async ({ method, url, headers, body, timeoutMs }) => {
  const response = await fetch(url, {
    method,
    headers,
    body: body && new Uint8Array(body),
    signal: AbortSignal.timeout(timeoutMs),
  });
  return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
};
