/** A `demo-` project never reaches Google's servers. */
export const PROJECT_ID = 'demo-shelfwyrm';
export const HOST = '127.0.0.1';

const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4410,
  eventarc: 4420,
  tasks: 4430,
  preview: 5173,
};

export type Ports = typeof BASE_PORTS;

/** Returns one emulator set's ports. Offsets that are different multiples of 100 never overlap. */
export function getPorts(portOffset: number): Ports {
  const entries = Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]);
  return Object.fromEntries(entries) as Ports;
}

export function getFunctionsOrigin(ports: Ports): string {
  return `http://${HOST}:${ports.functions}/${PROJECT_ID}/us-central1`;
}

export function getPreviewUrl(ports: Ports): string {
  return `http://${HOST}:${ports.preview}`;
}
