import {lightFormat} from 'date-fns/lightFormat';
import kebabCase from 'lodash/kebabCase';
import Activity from 'lucide-react-native/icons/activity';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import {useTranslation} from 'react-i18next';
import type {MenuItem} from '../../components/ui';
import {findPointContext} from '../../database/tree';
import {encodeAscii} from '../../domain/binary';
import type {Reading} from '../../domain/records';
import {useServices} from '../../hooks/useServices';
import {useSession} from '../../hooks/useSession';
import {
  loadVibrationData,
  type VibrationData,
} from '../../operations/loadVibrationData';
import {formatSpectraCsv, formatWaveformCsv} from '../../signal/csv';
import {useOperation} from '../shared/useOperation';

type FileKind = 'waveform' | 'spectrum';

const CSV_FORMATTERS: Record<FileKind, (data: VibrationData) => string> = {
  waveform: data => formatWaveformCsv(data.waveform),
  spectrum: data => formatSpectraCsv(data.spectra),
};

/** Menu items that share the waveform and spectrum as CSV. Empty for a reading without them. */
export function useReadingExportItems(
  reading: Reading | null | undefined,
): MenuItem[] {
  const {t} = useTranslation();
  const session = useSession();
  const {shareSheet} = useServices();
  const {run} = useOperation();
  if (!reading?.waveformKey || !reading.spectrumKey) {
    return [];
  }

  const shareCsv = async (kind: FileKind) => {
    const data = await loadVibrationData(session, reading);
    if (data === null) {
      return;
    }
    const context = await session.database.read(connection =>
      findPointContext(connection, reading.pointId),
    );
    const names = [context?.asset.name, context?.point.name, kind].join(' ');
    const time = lightFormat(reading.takenAt, 'yyyy-MM-dd-HHmm');
    await shareSheet.shareFile({
      name: `${kebabCase(names)}-${time}.csv`,
      mimeType: 'text/csv',
      bytes: encodeAscii(CSV_FORMATTERS[kind](data)),
    });
  };

  return [
    {
      label: t('transfer.shareWaveform'),
      icon: Activity,
      onPress: () => run(() => shareCsv('waveform')),
    },
    {
      label: t('transfer.shareSpectrum'),
      icon: ChartNoAxesColumn,
      onPress: () => run(() => shareCsv('spectrum')),
    },
  ];
}
