import 'world-calendars/dist/calendars/hebrew.js';
import calendars from 'world-calendars/dist/main.js';

const ADAR = 12;
const ADAR_II = 13;

/** Returns the Julian day number of a Hebrew day. `month` counts from Tishri; the library counts from Nisan. */
export function getHebrewDayNumber(year: number, month: number, day: number): number {
  const calendar = calendars.instance('hebrew');
  const monthFromNisan = month <= 7 ? month + 6 : month - 7;
  const existingMonth =
    monthFromNisan === ADAR_II && !calendar.leapYear(year) ? ADAR : monthFromNisan;
  return calendar.toJD(year, existingMonth, 1) + 0.5 + (day - 1);
}
