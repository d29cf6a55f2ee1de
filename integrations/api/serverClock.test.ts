import { getServerTime, syncServerClock } from './serverClock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:00:00Z') }));

it("advances from the server's time when the device's clock is two hours ahead", () => {
  syncServerClock('Fri, 08 Jan 2027 07:00:00 GMT');

  jest.advanceTimersByTime(60_000);

  expect(getServerTime()).toEqual(new Date('2027-01-08T07:01:00Z'));
});

it('ignores a reply without a date', () => {
  syncServerClock('Fri, 08 Jan 2027 07:00:00 GMT');

  syncServerClock(undefined);

  expect(getServerTime()).toEqual(new Date('2027-01-08T07:00:00Z'));
});
