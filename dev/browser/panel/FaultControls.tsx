import { useEffect, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { TEST_ACCOUNTS } from '../../accounts';
import { SAMPLE_PHOTOS, type SamplePhotoName } from '../../artwork/samplePhotos';
import { sendDevCommand, type ServerFaults } from '../../control/devCommands';
import { ports } from '../previewPorts';
import { usePreviewSettings, type PreviewSettings } from '../previewSettings';
import { Choice } from './Choice';
import { reportTask } from './panelStatus';

const CAMERA_OPTIONS = [
  ...(Object.keys(SAMPLE_PHOTOS) as SamplePhotoName[]),
  'Webcam',
  'Permission denied',
] as const;

function setSettings(settings: Partial<PreviewSettings>): void {
  usePreviewSettings.setState(settings);
}

function setServerFaults(faults: Partial<ServerFaults>): void {
  setSettings({ serverFaults: { ...usePreviewSettings.getState().serverFaults, ...faults } });
}

export function FaultControls(): ReactNode {
  const { userId, camera, connection, uploadFault } = usePreviewSettings();
  const faults = usePreviewSettings(useShallow((settings) => settings.serverFaults));
  useEffect(() => {
    const userIds = [...TEST_ACCOUNTS.map((account) => account.id), ...(userId ? [userId] : [])];
    reportTask('Apply faults', sendDevCommand(ports, { type: 'setFaults', userIds, faults }));
  }, [userId, faults]);

  return (
    <>
      <fieldset>
        <legend>Device</legend>
        <Choice
          label="Camera shows"
          options={CAMERA_OPTIONS}
          value={camera}
          onChange={(value) => setSettings({ camera: value })}
        />
        <Choice
          label="Connection"
          options={['online', 'offline']}
          value={connection}
          onChange={(value) => setSettings({ connection: value })}
        />
      </fieldset>
      <fieldset>
        <legend>Faults</legend>
        <Choice
          label="Scan"
          options={['none', 'timeout', 'failure']}
          value={faults.scan}
          onChange={(scan) => setServerFaults({ scan })}
        />
        <Choice
          label="Payment gateway"
          options={['none', 'decline', 'timeout_before', 'timeout_after']}
          value={faults.payment}
          onChange={(payment) => setServerFaults({ payment })}
        />
        <Choice
          label="Photo upload"
          options={['none', 'fail', 'slow']}
          value={uploadFault}
          onChange={(value) => setSettings({ uploadFault: value })}
        />
      </fieldset>
    </>
  );
}
