import type { ReactNode } from 'react';
import { renderRoot } from '../renderRoot';
import { AccountControls } from './AccountControls';
import { FaultControls } from './FaultControls';
import { usePanelStatus } from './panelStatus';

function DevPanel(): ReactNode {
  return (
    <>
      <h1>Dev panel</h1>
      <AccountControls />
      <FaultControls />
      <output>{usePanelStatus()}</output>
    </>
  );
}

renderRoot(<DevPanel />);
