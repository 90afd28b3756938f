import {fireEvent, render, screen} from '@testing-library/react-native';
import Camera from 'lucide-react-native/icons/camera';
import '../../i18n';
import {OverflowMenu} from './MenuSheet';

it("calls an item's onPress after the sheet is unmounted", () => {
  const onPress = jest.fn(() => screen.queryByText('Take a photo'));
  render(
    <OverflowMenu
      title="Evidence"
      items={[{label: 'Take a photo', icon: Camera, onPress}]}
    />,
  );
  fireEvent.press(screen.getByRole('button', {name: 'More options'}));

  fireEvent.press(screen.getByRole('button', {name: 'Take a photo'}));

  expect(onPress).toHaveReturnedWith(null);
});
