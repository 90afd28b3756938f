import {getFindingText} from './findingText';

const FINDING = {
  fault: 'bearing',
  stage: 3,
  component: 'outer',
  confidence: 0.7,
  code: 'bearing_stage3_tone',
  parameters: {frequencyHz: 88.4},
  text: 'Stored sentence.',
};

it('writes the parameters in the number format of the language', () => {
  expect(getFindingText(FINDING, 'de').evidence).toContain('88,4 Hz');
});

it.each([
  [0.49, 'Outer race · Low confidence'],
  [0.5, 'Outer race · Medium confidence'],
  [0.79, 'Outer race · Medium confidence'],
  [0.8, 'Outer race · High confidence'],
])('words confidence %d as "%s"', (confidence, expected) => {
  expect(getFindingText({...FINDING, confidence}, 'en').subtitle).toBe(
    expected,
  );
});

it('falls back to the stored text for an unknown code', () => {
  expect(
    getFindingText({...FINDING, code: 'bearing_cage'}, 'en'),
  ).toMatchObject({title: 'Bearing', evidence: 'Stored sentence.'});
});
