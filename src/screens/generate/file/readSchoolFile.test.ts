import { readSchoolFile } from './readSchoolFile';

const read = text => readSchoolFile({ text: async () => text });

test('a byte-order mark is no obstacle', async () => {
  expect(await read('\uFEFF{"name": "École"}')).toEqual({ name: 'École' });
});

test.each([
  ['{"name": "\uFFFDcole"}', 'UTF-8'],
  ['Class,Subject', 'not a school file'],
])('%s is refused with the cause', async (text, cause) => {
  await expect(read(text)).rejects.toThrow(cause);
});
