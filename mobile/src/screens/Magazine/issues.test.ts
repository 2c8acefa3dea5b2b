import type { MagazineIssueRead } from '../../api/generated';
import { buildGridRows, mergeIssues } from './issues';

function createIssue(year: number, number: number, documentId = `pdf-${year}-${number}`) {
  return {
    id: `${year}-${number}`,
    year,
    number,
    document: { id: documentId },
  } as MagazineIssueRead;
}

test('a downloaded issue that the office has removed stays in the list, in order', () => {
  const issues = mergeIssues(
    [createIssue(2027, 2), createIssue(2026, 12)],
    [createIssue(2027, 1)],
    true,
  );

  expect(issues.map(({ id, isDownloaded }) => [id, isDownloaded])).toEqual([
    ['2027-2', false],
    ['2027-1', true],
    ['2026-12', false],
  ]);
});

test.each([
  [true, { document: { id: 'corrected' }, isDownloaded: false }],
  [false, { document: { id: 'original' }, isDownloaded: true }],
])('with isOnline %s, a replaced PDF resolves to %j', (isOnline, expectedIssue) => {
  const publishedIssue = createIssue(2027, 1, 'corrected');

  const issues = mergeIssues([publishedIssue], [createIssue(2027, 1, 'original')], isOnline);

  expect(issues).toMatchObject([expectedIssue]);
});

test('each year starts a new row with its heading', () => {
  const issues = [createIssue(2027, 1), ...[12, 11, 10].map((number) => createIssue(2026, number))];

  const rows = buildGridRows(mergeIssues(issues, [], true), 2);

  expect(rows.map((row) => [row.year, row.issues.length])).toEqual([
    [2027, 1],
    [2026, 2],
    [undefined, 1],
  ]);
});
