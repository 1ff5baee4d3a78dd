declare module 'world-calendars/dist/calendars/hebrew.js';

declare module 'world-calendars/dist/main.js' {
  interface WorldCalendar {
    leapYear(year: number): boolean;
    toJD(year: number, month: number, day: number): number;
  }
  const calendars: { instance(name: string): WorldCalendar };
  export default calendars;
}
