import openApi from '../../server/openapi.json';
import {MAX_LENGTHS, RPM_RANGE} from './fieldLimits';

function getFieldSchema(schemaName, fieldName) {
  const field = openApi.components.schemas[schemaName].properties[fieldName];
  return field.anyOf?.[0] ?? field;
}

it.each([
  ['name', 'NodeCreate', 'name'],
  ['title', 'ActionCreate', 'title'],
  ['code', 'NodeCreate', 'tagCode'],
  ['unit', 'PointCreate', 'unit'],
  ['shortText', 'EvidenceCreate', 'caption'],
  ['longText', 'ActionCreate', 'description'],
  ['email', 'Credentials', 'email'],
  ['password', 'Credentials', 'password'],
])('limits %s like the server limits %s.%s', (name, schemaName, fieldName) => {
  expect(MAX_LENGTHS[name]).toBe(
    getFieldSchema(schemaName, fieldName).maxLength,
  );
});

it('limits rpm like the server', () => {
  const {minimum, maximum} = getFieldSchema('NodeCreate', 'rpm');

  expect(RPM_RANGE).toEqual({min: minimum, max: maximum});
});
