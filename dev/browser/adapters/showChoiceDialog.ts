/** Stands in for a system sheet. Resolves to the chosen label, or `undefined` on cancel. */
export function showChoiceDialog<Label extends string>(
  title: string,
  labels: readonly Label[],
): Promise<Label | undefined> {
  const form = Object.assign(document.createElement('form'), { method: 'dialog' });
  form.append(
    Object.assign(document.createElement('h3'), { textContent: title }),
    ...[...labels, 'Cancel'].map((label) =>
      Object.assign(document.createElement('button'), { textContent: label, value: label }),
    ),
  );
  const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: title });
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(labels.find((label) => label === dialog.returnValue));
    });
  });
}
