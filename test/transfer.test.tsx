import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ApiError} from '../src/api/ApiError';
import {FAKE_FILE_CONTENT} from './fakeApi/jobApi';
import {createPlant} from './plant';
import {pressControl, renderApp} from './renderApp';

async function openScreen(title) {
  const phone = await renderApp(createPlant({role: 'admin'}).server);
  await screen.findByLabelText('In alarm, 0');
  await pressControl('More options');
  await pressControl('Settings');
  await pressControl(new RegExp(`^${title},`));
  return phone;
}

it('hands a finished export to the share sheet', async () => {
  const {services} = await openScreen('Export');
  await pressControl('Create CSV');

  await pressControl('Share');

  await waitFor(() =>
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      name: 'file.csv',
      mimeType: 'text/csv',
      bytes: FAKE_FILE_CONTENT,
    }),
  );
});

it('says why the server refused a report', async () => {
  const {server} = await openScreen('Condition report');
  server.refusal = new ApiError(403, {
    code: 'forbidden',
    message: '',
    field: null,
  });

  await pressControl('Create PDF');

  expect(
    await screen.findByText('Your role does not allow this.'),
  ).toBeOnTheScreen();
});

it('refuses a register of more than 10 MB on the phone', async () => {
  const {services} = await openScreen('Import asset register');
  services.documentPicker.pickSpreadsheet.mockResolvedValue({
    name: 'plant.xlsx',
    sizeBytes: 11_000_000,
  });
  const button = await screen.findByRole('button', {name: 'Choose a file'});

  await act(async () => fireEvent.press(button));

  expect(
    await screen.findByText(/^The file is larger than 10 MB/),
  ).toBeOnTheScreen();
});
