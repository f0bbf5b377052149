import { screen } from '@testing-library/react-native';
import packageLock from '../../package-lock.json';
import packageJson from '../../package.json';
import { enableFakeTimers } from '../../test/fakeTimers';
import { renderScreen } from '../../test/renderApp';
import libraryLicenses from '../assets/libraryLicenses.json';

enableFakeTimers();

it('credits the map data', async () => {
  await renderScreen('Credits');

  expect(screen.getByText(/GeoNames.*CC BY 4.0/)).toBeOnTheScreen();
});

it('lists the license of each dependency in package.json', () => {
  const expectedEntries = Object.keys(packageJson.dependencies).map((name) => [
    name,
    packageLock.packages[`node_modules/${name}`].license,
  ]);

  expect(libraryLicenses).toEqual(Object.fromEntries(expectedEntries));
});
