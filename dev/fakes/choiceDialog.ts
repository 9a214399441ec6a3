/** Stands in for a vendor's sheet. Resolves to the chosen label, or `undefined` on cancel. */
export type ShowChoiceDialog = <Label extends string>(
  title: string,
  labels: readonly Label[],
) => Promise<Label | undefined>;
