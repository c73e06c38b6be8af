import { shortened } from '@/domain/text';
import { FileError } from '@/services/files/fileError';
import type { Format } from '@/utils/format';
import { i18n } from '@/utils/i18n';

const QUOTED_LENGTH = 60;

/** Why a file was refused, in words. */
export function fileMessage(error: unknown, format: Format): string {
  const { problem, details } = error instanceof FileError ? error : new FileError('unreadable');
  const {
    row = '',
    column = '',
    text = '',
    name = '',
    names = '',
    date = '',
    place = '',
    megabytes = '',
    limit = 0,
  } = details;
  const values = { row, column, name, names, date, place, megabytes };
  const cause = i18n.t(`fileErrors.${problem}`, {
    ...values,
    limit: format.count(Number(limit)),
    text: shortened(String(text), QUOTED_LENGTH),
  });
  return `${cause} ${i18n.t('nothingChanged')}`;
}
