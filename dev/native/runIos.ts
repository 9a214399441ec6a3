import { runCommand } from '../commands/runCommand';
import { SetupError } from '../prerequisites';
import { runExpoCli } from './mobileProject';

await runCommand(async () => {
  if (process.platform !== 'darwin') {
    throw new SetupError('An iOS build requires macOS, Xcode and CocoaPods. See docs/building.md.');
  }
  await runExpoCli(['run:ios', ...process.argv.slice(2)]);
});
