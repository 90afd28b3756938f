import {render} from '@testing-library/react-native';
import {createForm, getIn} from 'final-form';
import {Form} from 'react-final-form';
import {Provider} from 'react-redux';
import {configureStore} from '@reduxjs/toolkit';
import {buildAsset, buildPoint, buildSite} from '../../../dev/builders';
import cases from '../../../server/tests/cases/validation.json';
import {getAssetValues} from '../../domain/assetValues';
import {getPointValues} from '../../domain/pointValues';
import {i18n} from '../../i18n';
import {settingsSlice} from '../../redux/settings/slice';
import {AssetFormFields} from './components/AssetFormFields';
import {PointFormFields} from './components/PointFormFields';
import {validateAsset, validatePoint} from './validation';

const SITE = buildSite();
const ASSET = buildAsset(SITE);
const store = configureStore({reducer: {settings: settingsSlice.reducer}});

/** Returns the state of a form whose fields have checked `initialValues`. */
function renderForm(fields, initialValues, validate) {
  const props = {initialValues, validate, onSubmit: () => {}};
  const form = createForm(props);
  render(
    <Provider store={store}>
      <Form form={form} {...props} render={() => fields} />
    </Provider>,
  );
  return form.getState();
}

function renderAssetForm(values) {
  return renderForm(
    <AssetFormFields roots={[]} />,
    getAssetValues({...ASSET, ...values}),
    formValues => validateAsset(i18n.t, formValues, null),
  );
}

function renderPointForm(values) {
  return renderForm(
    <PointFormFields asset={ASSET} />,
    getPointValues(buildPoint(ASSET, values)),
    formValues => validatePoint(i18n.t, formValues),
  );
}

describe.each([
  ['asset', renderAssetForm],
  ['point', renderPointForm],
])('the %s form', (entity, renderEntityForm) => {
  it.each(cases[entity].filter(({invalidField}) => !invalidField))(
    'accepts $description',
    ({values}) => {
      expect(renderEntityForm(values).valid).toBe(true);
    },
  );

  it.each(cases[entity].filter(({invalidField}) => invalidField))(
    'marks $invalidField for $description',
    ({values, invalidField}) => {
      const {errors} = renderEntityForm(values);

      expect(getIn(errors, invalidField)).toEqual(expect.any(String));
    },
  );
});
