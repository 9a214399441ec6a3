/** Returns the GS1 modulo-10 check digit, which product barcodes and tracking numbers both use. */
export function calculateCheckDigit(digits: string): number {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}
