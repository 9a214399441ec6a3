export function createBundleTitle(items: readonly { name: string }[]): string {
  const firstName = items[0]?.name ?? '';
  return items.length > 1 ? `${firstName} and ${items.length - 1} more` : firstName;
}
