import { expect, it } from 'vitest';
import { getPorts } from '../emulators/ports';
import { createPortReverser } from '../native/adb';

it('reverses the emulator ports once per connection of an authorized device', async () => {
  const expectedCommands = [9099, 8080, 5001].map(
    (port) => `-s emulator-5554 reverse tcp:${port} tcp:${port}`,
  );
  const commands: string[] = [];
  let state = '';
  const reversePorts = createPortReverser((args) => {
    if (args[0] !== 'devices') commands.push(args.join(' '));
    return Promise.resolve(
      `List of devices attached\nemulator-5554\t${state}\nR58\tunauthorized\n`,
    );
  }, getPorts(0));

  for (state of ['offline', 'device', 'device']) await reversePorts();
  expect(commands.splice(0)).toEqual(expectedCommands);

  for (state of ['offline', 'device']) await reversePorts();
  expect(commands).toEqual(expectedCommands);
});
