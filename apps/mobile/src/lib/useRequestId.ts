import { useState } from 'react';
import { createId } from './createId';

/** Returns an id that lasts as long as the component, so that repeated taps and retries are one request. */
export function useRequestId(): string {
  return useState(createId)[0];
}
