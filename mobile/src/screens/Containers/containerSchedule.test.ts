import type { PlaceRead } from '../../api/generated';
import { formatPlaceWindow } from '../../components/places/placeText';
import { groupContainersByDay } from './containerSchedule';

const NOW = new Date('2027-05-11T10:00:00Z');

function createContainer(name: string, validFrom: string, validTo = '2027-06-01T10:00:00Z') {
  return { name, validFrom, validTo } as PlaceRead;
}

function listNamesByDay(...containers: PlaceRead[]) {
  return groupContainersByDay(containers, NOW).map((group) => [
    group.day,
    group.containers.map(({ name }) => name),
  ]);
}

test('containers are grouped by the district’s day, soonest first', () => {
  const groups = listNamesByDay(
    createContainer('After midnight', '2027-05-12T22:30:00Z'),
    createContainer('Afternoon', '2027-05-12T13:00:00Z'),
    createContainer('Morning', '2027-05-12T07:00:00Z'),
  );

  expect(groups).toEqual([
    ['2027-05-12', ['Morning', 'Afternoon']],
    ['2027-05-13', ['After midnight']],
  ]);
});

test('a container placed on an earlier day is listed under today', () => {
  const groups = listNamesByDay(createContainer('Lipová', '2027-05-09T07:00:00Z'));

  expect(groups).toEqual([['2027-05-11', ['Lipová']]]);
});

test.each([
  ['2027-05-12T16:00:00Z', 'Tomorrow, 14:00–18:00'],
  ['2027-05-12T22:00:00Z', 'Tomorrow, 14:00–24:00'],
  ['2027-05-14T07:00:00Z', 'Tomorrow, 14:00 – Fri 14 May, 9:00'],
])('a window that ends at %s reads "%s"', (validTo, expectedText) => {
  const container = createContainer('Lipová', '2027-05-12T12:00:00Z', validTo);

  expect(formatPlaceWindow(container, NOW)).toBe(expectedText);
});
