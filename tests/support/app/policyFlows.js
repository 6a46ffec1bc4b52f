import { fireEvent } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Platform } from 'react-native';
import { PDF_BYTES } from '../files';
import { expectText, fillFields, findNativeView, pressControl } from './controls';
import { addCacheFile, phone } from './phone';

export async function chooseFile(name, bytes) {
  phone.pickerResult = { assets: [{ name, uri: addCacheFile(bytes) }] };
  await pressControl('Add a PDF or photo');
  await pressControl('Upload a PDF');
}

export async function chooseDate(label, date) {
  await pressControl(label);
  fireEvent(await findNativeView('DateTimePicker'), 'valueChange', {}, date);
  if (Platform.OS === 'ios') await pressControl('Use this date');
}

export async function fillPolicy({
  fileName = 'policy.pdf',
  daysLeft = 200,
  startOffsetDays = -100,
  buttonLabel = 'Add policy',
} = {}) {
  await pressControl('Renters insurance');
  await pressControl(buttonLabel);
  await chooseFile(fileName, PDF_BYTES);
  await expectText(fileName);
  await fillFields({ Insurer: 'Harbor Mutual', 'Policy number': 'HM-204817' });
  await chooseDate('Start date', addDays(new Date(), startOffsetDays));
  await chooseDate('Expiry date', addDays(new Date(), daysLeft));
}
