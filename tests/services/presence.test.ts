import { launchApp } from '../support/capture-app';

test.each([
  [299_000, false, 0],
  [300_000, false, 1],
  [900_000, true, 0],
])(
  '%i ms away (on an errand: %p) returns to the camera %i times',
  async (awayMs, errand, returns) => {
    const { phone, core } = launchApp();
    const listener = jest.fn();
    core.presence.onReturnFromLongAbsence(listener);

    // Android gives the picker's result before it says that the app is back.
    const leave = async () => phone.setForeground(false);
    await (errand ? core.presence.errand(leave) : leave());
    phone.now += awayMs;
    phone.setForeground(true);
    expect(listener).toHaveBeenCalledTimes(returns);
  },
);

test('a pick that never answers excuses only the absence that it caused', () => {
  const { phone, core } = launchApp();
  const listener = jest.fn();
  core.presence.onReturnFromLongAbsence(listener);
  void core.presence.errand(() => new Promise(() => {}));
  for (const returns of [0, 1]) {
    phone.setForeground(false);
    phone.now += 900_000;
    phone.setForeground(true);
    expect(listener).toHaveBeenCalledTimes(returns);
  }
});
