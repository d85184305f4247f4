import { getLocalPath } from '../attachmentItems';

it.each([
  ['Pump manual.pdf', 'Pump-manual.pdf'],
  ['../../keyway.db', '----keyway.db'],
  ['Схема 50%.pdf', 'Схема-50-.pdf'],
])('stores the file %j as %j in the directory of its user', (fileName, expectedName) => {
  expect(getLocalPath('user', { localId: 'id', fileName })).toBe(
    `attachments/user/id/${expectedName}`,
  );
});
