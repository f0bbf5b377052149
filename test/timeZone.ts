/** Makes the device report `timeZone` until the test's mocks are restored. */
export function mockDeviceTimeZone(timeZone: string) {
  const options = new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions();
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue(options);
}
