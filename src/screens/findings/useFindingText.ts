import {useCallback} from 'react';
import type {Finding} from '../../domain/records';
import {getFindingText, type FindingText} from '../../i18n/findingText';
import {useFormat} from '../../i18n/format';

/** Returns a function that words a finding in the user's language. */
export function useFindingText(): (finding: Finding) => FindingText {
  const {language} = useFormat();
  return useCallback(finding => getFindingText(finding, language), [language]);
}
