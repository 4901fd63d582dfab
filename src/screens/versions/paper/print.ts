import { t } from '@chalkweek/contract/words';
import {
  errorCodes,
  isErrorWithCode,
  viewDocument,
} from '@react-native-documents/viewer';
import { generatePDF } from 'react-native-html-to-pdf';
import { UserError } from '../../../api/errors';
import { colours } from '../../../theme/tokens';
import { MARGIN_POINTS } from './html';

const A4_SIDEWAYS = { width: 842, height: 595 };

/** Opens the pages as a PDF in the system's viewer, which prints and shares them. */
export async function printHtml(html: string) {
  const { filePath } = await generatePDF({
    html,
    fileName: 'timetable',
    ...A4_SIDEWAYS,
    padding: MARGIN_POINTS,
    bgColor: colours.card,
    shouldPrintBackgrounds: true,
  });
  try {
    await viewDocument({
      uri: `file://${filePath}`,
      mimeType: 'application/pdf',
    });
  } catch (error) {
    const hasNoViewer =
      isErrorWithCode(error) &&
      error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE;
    throw hasNoViewer ? new UserError(t('versions.print.noViewer')) : error;
  }
}
