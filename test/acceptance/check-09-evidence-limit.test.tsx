import {screen} from '@testing-library/react-native';
import {createPlantWithAction} from '../actions';
import {pressControl, renderApp} from '../renderApp';

it('disables Add and says why when the action has 10 evidence items', async () => {
  await renderApp(createPlantWithAction({photoCount: 10}).server);
  await pressControl('Actions', 'tab');

  await pressControl(/^Replace motor DE bearing,/);

  expect(
    await screen.findByText('An action holds at most 10 evidence items'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add evidence'})).toBeDisabled();
});
