import { groupFreeStarts, isPastChangeDeadline, splitAppointments } from './appointmentRules';

const NOW = new Date('2027-06-15T07:10:00Z');

function createAppointment(
  day: number,
  status: 'booked' | 'cancelled' | 'done' = 'booked',
  cancellationReason: string | null = null,
) {
  return {
    start: `2027-06-${day}T07:00:00Z`,
    end: `2027-06-${day}T07:20:00Z`,
    status,
    cancellationReason,
  };
}

describe('splitAppointments', () => {
  it('sorts upcoming appointments soonest first and past ones latest first', () => {
    const [first, second, third, fourth] = [10, 11, 16, 17].map((day) => createAppointment(day));

    const groups = splitAppointments([fourth!, first!, third!, second!], NOW);

    expect(groups).toEqual({ upcoming: [third, fourth], past: [second, first] });
  });

  it('keeps an appointment in progress among the upcoming', () => {
    expect(splitAppointments([createAppointment(15)], NOW).upcoming).toHaveLength(1);
  });

  it('keeps only a cancellation by the office among the upcoming', () => {
    const byOffice = createAppointment(16, 'cancelled', 'Power cut');
    const byResident = createAppointment(17, 'cancelled');

    expect(splitAppointments([byOffice, byResident], NOW)).toEqual({
      upcoming: [byOffice],
      past: [byResident],
    });
  });
});

it.each([
  ['2027-06-15T07:10:00Z', false],
  ['2027-06-15T07:09:59Z', true],
])('isPastChangeDeadline with the deadline %s is %s', (changeDeadline, expected) => {
  expect(isPastChangeDeadline({ changeDeadline }, NOW)).toBe(expected);
});

it('groupFreeStarts splits free slots at noon in the district', () => {
  const slots = [
    { start: '2027-06-15T09:20:00Z', free: false },
    { start: '2027-06-15T09:40:00Z', free: true },
    { start: '2027-06-15T10:00:00Z', free: true },
  ];

  expect(groupFreeStarts(slots)).toEqual({
    morning: ['2027-06-15T09:40:00Z'],
    afternoon: ['2027-06-15T10:00:00Z'],
  });
});
