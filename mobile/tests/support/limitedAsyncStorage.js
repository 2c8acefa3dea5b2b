// The library's mock, with Android's limits on a row and on the whole store.
const storage = require('@react-native-async-storage/async-storage/jest/async-storage-mock');

const MAX_ROW_BYTES = 2 * 2 ** 20;
const MAX_TOTAL_BYTES = 50 * 2 ** 20;

const setRows = storage.multiSet.getMockImplementation();

storage.multiSet.mockImplementation(async (rows, callback) => {
  const values = Object.values({
    ...storage.__INTERNAL_MOCK_STORAGE__,
    ...Object.fromEntries(rows),
  });
  const sizes = values.map((value) => Buffer.byteLength(value));
  if (sizes.some((size) => size > MAX_ROW_BYTES))
    throw new Error('Row too big to fit into CursorWindow');
  if (sizes.reduce((sum, size) => sum + size, 0) > MAX_TOTAL_BYTES)
    throw new Error('database or disk is full');
  return setRows(rows, callback);
});

module.exports = storage;
