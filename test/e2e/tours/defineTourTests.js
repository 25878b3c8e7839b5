import { accountTours } from './accountTours';
import { bedsTours } from './bedsTours';
import { extremeContentTours } from './extremeContentTours';
import { failureTours } from './failureTours';
import { transferTours } from './transferTours';
import { test } from '../support/fixtures';

// A tour visits screens, sheets and dialogs. Together the tours reach every state of the app.
const TOURS = { ...transferTours, ...bedsTours, ...accountTours, ...failureTours, ...extremeContentTours };

/**
 * Defines one test per tour. A tour calls `phone.inspectState(stateName, expectedText)`,
 * which waits for that text and then runs `inspect(phone, stateName)`.
 */
export function defineTourTests(titleSuffix, inspect) {
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(`every state of ${tourName} ${titleSuffix}`, ({ openPhone }) =>
      runTour(async (login) => {
        const phone = await openPhone(login, { reducedMotion: 'reduce' });
        phone.inspectState = async (stateName, expectedText) => {
          if (expectedText) await phone.expectText(expectedText);
          await inspect(phone, stateName);
        };
        return phone;
      }));
  }
}
