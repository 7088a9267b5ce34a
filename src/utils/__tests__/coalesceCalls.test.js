import { coalesceCalls } from '../coalesceCalls';

test('several calls during a run cause one more run', async () => {
  const runTask = jest.fn(async () => {});
  const requestRun = coalesceCalls(runTask);

  await Promise.all([requestRun(), requestRun(), requestRun(), requestRun()]);

  expect(runTask).toHaveBeenCalledTimes(2);
});
