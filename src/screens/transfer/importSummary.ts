import sumBy from 'lodash/sumBy';
import type {Schemas} from '../../domain/records';

export type ImportSummary = Schemas['ImportSummary'];

export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export function countChanges({counts}: ImportSummary): number {
  return sumBy(counts, ({created, updated}) => created + updated);
}
