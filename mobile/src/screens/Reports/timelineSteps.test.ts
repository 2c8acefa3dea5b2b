import type { ReportStatus } from '../../api/generated';
import { buildTimelineSteps } from './timelineSteps';

function describeSteps(...statuses: ReportStatus[]) {
  const history = statuses.map((status) => ({ status, changedAt: '2027-05-10T05:52:00Z' }));
  return buildTimelineSteps(history).map(({ status, phase }) => `${status} ${phase}`);
}

test('an open report shows the steps that remain', () => {
  expect(describeSteps('sent', 'accepted')).toEqual([
    'sent past',
    'accepted current',
    'in_progress future',
    'resolved future',
  ]);
});

test('a rejected report promises no further step', () => {
  expect(describeSteps('sent', 'accepted', 'rejected')).toEqual([
    'sent past',
    'accepted past',
    'rejected current',
  ]);
});
