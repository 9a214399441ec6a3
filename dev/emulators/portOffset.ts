export const DEV_PORT_OFFSET = 0;
export const TEST_PORT_OFFSET = 100;

/** Returns `SHELFWYRM_PORT_OFFSET`, or `defaultOffset` when it is not set. */
export function readPortOffset(defaultOffset: number): number {
  const value = String(process.env.SHELFWYRM_PORT_OFFSET ?? defaultOffset);
  if (!/^\d{1,4}$/.test(value)) {
    throw new Error(`SHELFWYRM_PORT_OFFSET must be an integer from 0 to 9999: value=${value}`);
  }
  return Number(value);
}
