import type { ReactNode } from 'react';
import { TEST_ACCOUNTS } from '../../accounts';
import { usePreviewSettings } from '../previewSettings';
import { reportTask } from './panelStatus';

export function AccountControls(): ReactNode {
  const userId = usePreviewSettings((settings) => settings.userId);
  return (
    <fieldset>
      <legend>Account</legend>
      {TEST_ACCOUNTS.map((account) => (
        <button
          key={account.id}
          aria-pressed={account.id === userId}
          onClick={() =>
            reportTask(
              `Sign in as ${account.displayName}`,
              window.frames[0]?.previewBridge?.signInAs(account),
            )
          }
        >
          {account.role}
        </button>
      ))}
    </fieldset>
  );
}
