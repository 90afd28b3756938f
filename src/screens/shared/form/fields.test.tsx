import {fireEvent, render, screen} from '@testing-library/react-native';
import {Form} from 'react-final-form';
import '../../../i18n';
import {FormTextField} from './fields';

const INITIAL_VALUES = {name: 'Pump'};

function NameForm({isFieldShown}) {
  return (
    <Form initialValues={INITIAL_VALUES} onSubmit={() => {}}>
      {() =>
        isFieldShown && (
          <FormTextField name="name" label="Name" maxLength={80} />
        )
      }
    </Form>
  );
}

it('keeps the typed text of a field that is hidden and shown again', () => {
  render(<NameForm isFieldShown />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Fan');

  screen.rerender(<NameForm isFieldShown={false} />);
  screen.rerender(<NameForm isFieldShown />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fan');
});
