import {pick} from '@react-native-documents/picker';
import {documentPicker} from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

it('returns null when the user cancels', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickSpreadsheet()).toBeNull();
});

it('gives a file without a type the type that Android needs for an upload', async () => {
  pick.mockResolvedValueOnce([
    {uri: 'content://1', name: 'a.csv', type: null, size: 1},
  ]);

  expect((await documentPicker.pickSpreadsheet()).uploadPart.type).toBe(
    'application/octet-stream',
  );
});
