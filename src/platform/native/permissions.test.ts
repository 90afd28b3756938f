import {Platform} from 'react-native';
import {checkMultiple, requestMultiple} from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function setPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

it.each([
  ['android', 30, ['android.permission.ACCESS_FINE_LOCATION']],
  [
    'android',
    31,
    [
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ],
  ],
  ['ios', '18.0', ['ios.permission.BLUETOOTH']],
])(
  'requests the Bluetooth permissions of %s %s',
  async (os, version, expected) => {
    setPlatform(os, version);

    await permissions.requestPermission('bluetooth');

    expect(requestMultiple).toHaveBeenLastCalledWith(expected);
  },
);

it('is granted on iOS while Bluetooth is off', async () => {
  setPlatform('ios', '18.0');
  requestMultiple.mockResolvedValueOnce({
    'ios.permission.BLUETOOTH': 'unavailable',
  });
  checkMultiple.mockResolvedValueOnce({'ios.permission.BLUETOOTH': 'granted'});

  expect(await permissions.requestPermission('bluetooth')).toBe(true);
});

it('is denied if one of two permissions is missing', async () => {
  checkMultiple.mockResolvedValueOnce({scan: 'granted', connect: 'denied'});

  expect(await permissions.checkPermission('bluetooth')).toBe(false);
});
