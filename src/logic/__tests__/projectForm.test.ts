import { convertFormToDetails, hasFormChanged, validateProjectForm } from '../projectForm';

const FORM = { name: 'Gala', venue: '', date: '2027-06-12' };

it.each([
  ['an empty name', '', 'required'],
  ['a name of spaces', '   ', 'required'],
  ['a name of 60 characters', 'W'.repeat(60), undefined],
  ['a name of 60 astral code points', '𠮷'.repeat(60), undefined],
  ['a name of 61 characters', 'W'.repeat(61), 'tooLong'],
])('validates %s', (_description, name, expectedError) => {
  expect(validateProjectForm({ ...FORM, name }).name).toBe(expectedError);
});

it.each([
  [0, undefined],
  [80, undefined],
  [81, 'tooLong'],
])('validates a venue of %i characters', (length, expectedError) => {
  expect(validateProjectForm({ ...FORM, venue: 'W'.repeat(length) }).venue).toBe(expectedError);
});

it('trims the name and the venue', () => {
  expect(convertFormToDetails({ ...FORM, name: ' Gala ', venue: ' Pool ' })).toEqual({
    name: 'Gala',
    venue: 'Pool',
    date: '2027-06-12',
  });
});

it('leaves out a blank venue', () => {
  expect(convertFormToDetails({ ...FORM, venue: '  ' }).venue).toBeUndefined();
});

it.each([
  [{}, false],
  [{ name: 'Gala ' }, false],
  [{ name: 'Trials' }, true],
  [{ venue: 'Pool' }, true],
  [{ date: '2027-06-13' }, true],
])('reports the edit %j as changed: %s', (edit, isChanged) => {
  expect(hasFormChanged({ ...FORM, ...edit }, { name: 'Gala', date: '2027-06-12' })).toBe(isChanged);
});
