import { createProfile } from './account/createProfile';
import { getServerTime } from './account/getServerTime';
import type { CallableHandlers } from './runtime/context';
import { identifyScan } from './scan/identifyScan';

export const callableHandlers: CallableHandlers = {
  createProfile,
  getServerTime,
  identifyScan,
};
