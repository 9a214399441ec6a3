import type { CallableHandler } from '../runtime/context';

// Security rules compare `editedAt` with `request.time`, so this is system time and not `Clock`.
export const getServerTime: CallableHandler<'getServerTime'> = () =>
  Promise.resolve({ now: Date.now() });
