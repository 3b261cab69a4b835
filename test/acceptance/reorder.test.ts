import { performance } from 'node:perf_hooks';
import { fireEvent, screen } from '@testing-library/react-native';
import { getSessionJobNumbers, getShownJobNumbers, setUpRun } from '../support/runScreens';
import { launchApp } from '../support/testApp';
import { startSignedInRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

function moveJobUp(name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
}

test("acceptance check 7: moving job 3 to position 1 reorders the driver's run within 10 s, with the changed badge", async () => {
  const { company } = await setUpRun(3);
  const driver = await startSignedInRuntime(company.driver);
  const allocatorApp = await launchApp(company.allocator);
  await allocatorApp.tap(/Driver One/);
  await screen.findByText('To do · drag to reorder');

  moveJobUp(/J-1003/);
  await waitUntil(() => getShownJobNumbers()[1] === 1003);
  const movedAtMs = performance.now();
  moveJobUp(/J-1003/);
  await waitUntil(() => getSessionJobNumbers(driver.session)[0] === 1003);

  expect(performance.now() - movedAtMs).toBeLessThan(10_000);
  expect(getSessionJobNumbers(driver.session)).toEqual([1003, 1001, 1002]);
  screen.unmount();
  await launchApp(company.driver);
  expect(await screen.findByRole('button', { name: /Job 1 · J-1003/ })).toHaveTextContent(
    /Changed/,
  );
});
