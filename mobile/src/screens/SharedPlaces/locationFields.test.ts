import type { StreetRead } from '../../api/generated';
import { resolveLocationFields } from './locationFields';

const STREETS: StreetRead[] = [
  { id: '1', name: 'Bělohorská', geometry: { type: 'MultiPoint', coordinates: [[14.35, 50.08]] } },
  { id: '2', name: 'Lesní', geometry: null },
];

function resolveAddress(address: string) {
  return resolveLocationFields({ source: 'address', position: null, address }, STREETS);
}

test('a pin is exact and takes the name of the nearest street', () => {
  const position = { lat: 50.0805, lng: 14.35 };

  const fields = resolveLocationFields({ source: 'pin', position, address: null }, STREETS);

  expect(fields).toEqual({ ...position, address: 'Bělohorská', isApproximate: false });
});

test('a typed address is placed on its street as approximate', () => {
  expect(resolveAddress('belohorska 12')).toEqual({
    lat: 50.08,
    lng: 14.35,
    address: 'belohorska 12',
    isApproximate: true,
  });
});

test.each(['', 'Unknown 1', 'Lesní 4'])('the address "%s" has no position', (address) => {
  expect(resolveAddress(address)).toBeUndefined();
});
