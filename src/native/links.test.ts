import { Linking } from 'react-native';
import { describePlatform } from '../../test/native/describePlatform';
import { nativeLinkService as links } from './links';

// React Native's Jest preset replaces Linking, so no test opens a dialer.
const linking = jest.mocked(Linking);
const destination = { lat: 40.312, lon: -105.6459, name: 'Bear Lake' };

it('opens the dialer synchronously, without asking canOpenURL', () => {
  void links.openDialer('911');

  expect(linking.openURL).toHaveBeenCalledWith('tel:911');
  expect(linking.canOpenURL).not.toHaveBeenCalled();
});

it('removes formatting from a phone number', async () => {
  await links.openDialer('+1 (719) 555-0142');

  expect(linking.openURL).toHaveBeenCalledWith('tel:+17195550142');
});

it('rejects when the dialer cannot be opened', async () => {
  linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(links.openDialer('911')).rejects.toThrow('Unable to open URL');
});

it('rejects when no maps app is installed', async () => {
  linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(links.openDirections(destination)).rejects.toThrow('No Activity found');
});

it("opens the app's settings", async () => {
  await links.openSettings();

  expect(linking.openSettings).toHaveBeenCalledTimes(1);
});

describePlatform('ios', () => {
  it('opens driving directions in Apple Maps', async () => {
    await links.openDirections(destination);

    expect(linking.openURL).toHaveBeenLastCalledWith(
      'https://maps.apple.com/?daddr=40.312,-105.6459&dirflg=d',
    );
  });
});

describePlatform('android', () => {
  it('opens a geo URI whose label cannot alter the query', async () => {
    await links.openDirections({ ...destination, name: 'Lewis & Clark (Site #2)' });

    expect(linking.openURL).toHaveBeenLastCalledWith(
      'geo:40.312,-105.6459?q=40.312,-105.6459(Lewis%20%26%20Clark%20Site%20%232)',
    );
  });
});
