const PRESS_DURATION_MS = 400;
const MOVE_STEP_COUNT = 10;
const MOVE_STEP_MS = 50;

/** Drags a row of a run by its handle, and leaves the mouse button down. */
export async function dragRunRow(page, fromIndex, toIndex) {
  const handles = page.getByTestId('drag-handle');
  const from = await handles.nth(fromIndex).boundingBox();
  const to = await handles.nth(toIndex).boundingBox();
  const x = from.x + from.width / 2;
  const startY = from.y + from.height / 2;
  const endY = to.y + to.height / 2 + 8;

  await page.mouse.move(x, startY);
  await page.mouse.down();
  await page.waitForTimeout(PRESS_DURATION_MS);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    await page.mouse.move(x, startY + ((endY - startY) * step) / MOVE_STEP_COUNT);
    await page.waitForTimeout(MOVE_STEP_MS);
  }
}
