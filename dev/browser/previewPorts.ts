import { getPorts } from '../emulators/ports';

export const ports = getPorts(Number(import.meta.env.PORT_OFFSET));
