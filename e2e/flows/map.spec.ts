import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

function getMap(page: Page) {
  return page.frameLocator('iframe');
}

function countOverlaps(labels: Locator) {
  return labels.evaluateAll((elements) => {
    const boxes = elements.map((element) => element.getBoundingClientRect());
    const areOverlapping = (first: DOMRect, second: DOMRect) =>
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > 0.5 &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > 0.5;
    return boxes.filter((box, index) => boxes.slice(0, index).some((other) => areOverlapping(box, other)))
      .length;
  });
}

/** Reads the radar image's pixel under the highlighted town, as both are laid out on screen. */
function isRainOverTown(page: Page) {
  return getMap(page)
    .locator('.highlighted')
    .evaluate((label) => {
      const image = document.querySelector('img')!;
      const imageBox = image.getBoundingClientRect();
      const { x, y } = label.parentElement!.getBoundingClientRect();
      const context = document.createElement('canvas').getContext('2d')!;
      const readableImage = Object.assign(new Image(), { crossOrigin: 'anonymous', src: image.src });
      return readableImage.decode().then(() => {
        context.drawImage(readableImage, imageBox.x - x, imageBox.y - y, imageBox.width, imageBox.height);
        return context.getImageData(0, 0, 1, 1).data[3]! > 0;
      });
    });
}

test('the radar shows the rain reaching the town', async ({ openApp, page, server }) => {
  await openApp({ scenario: 'rain-soon' });
  await server.runJobs();
  await page.getByRole('tab', { name: 'Map' }).click();
  const slider = page.getByRole('slider');
  await expect(slider).toHaveAttribute('aria-valuetext', '08:00, forecast · now');
  expect(await isRainOverTown(page)).toBe(false);

  await slider.dragTo(slider, {
    sourcePosition: { x: 108, y: 16 },
    targetPosition: { x: 168, y: 16 },
    steps: 5,
  });
  await expect(slider).toHaveAttribute('aria-valuetext', '08:45, forecast · in 45 min');
  await expect.poll(() => isRainOverTown(page)).toBe(true);

  await page.getByRole('button', { name: 'Play' }).click();
  await expect(slider).toHaveAttribute('aria-valuetext', /^09:/);
});

test('the map pans and recentres in airplane mode', async ({ openApp, page, context }) => {
  await context.setOffline(true);
  await openApp({ scenario: 'dry-day', path: '/map' });
  await expect(page.getByText('Radar not available')).toBeVisible();
  await expect(getMap(page).getByText('Ferrara')).toBeInViewport();
  expect(await countOverlaps(getMap(page).locator('.town'))).toBe(0);

  const mapArea = getMap(page).locator('#map');
  await mapArea.dragTo(mapArea, {
    sourcePosition: { x: 20, y: 100 },
    targetPosition: { x: 370, y: 200 },
    steps: 5,
  });
  await expect(getMap(page).getByText('Bologna', { exact: true })).not.toBeInViewport();
  await page.getByRole('button', { name: 'Recentre the map' }).click();
  await expect(getMap(page).getByText('Bologna', { exact: true })).toBeInViewport();
});

test('a radar outage is reported', async ({ openApp, page }) => {
  await openApp({ scenario: 'radar-outage', path: '/map' });
  await expect(page.getByText('Radar not available')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('zooming into Italy separates a cluster, and a marker opens its town', async ({ openApp, page }) => {
  await openApp({ scenario: 'dry-day', path: '/map' });
  await page.getByRole('radio', { name: 'Italy' }).click();
  const getMarker = (name: string) => getMap(page).locator('.weather-marker', { hasText: name });
  const markerParts = getMap(page).locator('.pill, .name');
  await expect(getMarker('Roma')).toBeInViewport();
  await expect(getMarker('Latina')).toBeHidden();
  expect(await countOverlaps(markerParts)).toBe(0);

  await getMarker('Roma').locator('.pill').hover();
  await page.mouse.wheel(0, -600);
  await expect(getMarker('Latina')).toBeInViewport();
  await expect.poll(() => countOverlaps(markerParts)).toBe(0);

  await getMarker('Latina').click();
  await expect(page.getByRole('heading', { name: 'Latina' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save to my places' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getMarker('Latina')).toBeInViewport();
});
