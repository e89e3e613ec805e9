import type { Forecast } from '@copriti/core/forecast';
import type { Page } from '@playwright/test';

/** San Valentino in Abruzzo Citeriore. */
export const LONGEST_NAME_PLACE_ID = '068038';

/** Adds `offsetC` to every temperature of the server's forecasts. */
export async function offsetTemperatures(page: Page, offsetC: number) {
  await page.route('**/forecast?*', async (route) => {
    const response = await route.fetch();
    const forecast: Forecast = await response.json();
    const hours = forecast.hours.map((hour) => ({
      ...hour,
      tempC: hour.tempC + offsetC,
      feelsC: hour.feelsC + offsetC,
    }));
    const days = forecast.days.map((day) => ({ ...day, minC: day.minC + offsetC, maxC: day.maxC + offsetC }));
    await route.fulfill({ response, json: { ...forecast, hours, days } });
  });
}
