export type Coordinates = { lat: number; lng: number };

export type PositionResult =
  | { status: 'found'; coordinates: Coordinates }
  | { status: 'denied' }
  /** Location services are off, or no position arrived in time. */
  | { status: 'unavailable' };

export type LocationAdapter = {
  /** Never rejects. Shows the system's permission prompt only with `requestPermission`. */
  getPosition: (options: { requestPermission: boolean }) => Promise<PositionResult>;
};
