import { Platform } from 'react-native';
import appConfig from '../../app.json';
import { createDeviceServices } from '../../src/services/device/deviceServices';
import { createUserFiles } from '../../src/services/userFiles';
import { addCacheFile, createNativeError, createPickerResult, phone } from '../support/app/phone';
import { PDF_BYTES } from '../support/files';

const CANCELLED_RESULT = { canceled: true, assets: null };
const DOCUMENT_URI = 'content://com.android.providers.downloads.documents/document/7';
const STATEMENT = { html: '<p>Rent: 1 200 €</p>', title: 'Rent statement' };

const services = createDeviceServices();
const { calendar, files, links, pickers } = services;
const userFiles = createUserFiles(services, 'maya');

const expectErrorCode = (promise, code) => expect(promise).rejects.toMatchObject({ code });

afterEach(() => jest.restoreAllMocks());

describe('photo pickers', () => {
  const importPhoto = (size) => userFiles.importPhoto(createPickerResult(1, size).assets[0].uri);

  test.each(['takePhoto', 'choosePhotos'])('a cancelled %s gives no photos', async (methodName) => {
    phone.pickerResult = CANCELLED_RESULT;
    expect(await pickers[methodName](1)).toEqual([]);
  });

  test('a denied camera is refused', async () => {
    phone.isCameraGranted = false;
    await expectErrorCode(pickers.takePhoto(), 'camera-denied');
  });

  test.each([
    ['takePhoto', 'launchCameraAsync', 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'camera-unavailable'],
    ['takePhoto', 'launchCameraAsync', 'ERR_USER_REJECTED_PERMISSIONS', 'camera-denied'],
    ['choosePhotos', 'launchImageLibraryAsync', 'ERR_USER_REJECTED_PERMISSIONS', 'library-denied'],
    ['choosePhotos', 'launchImageLibraryAsync', 'ERR_FAILED_TO_READ_IMAGE', 'photo-unreadable'],
    ['choosePhotos', 'launchImageLibraryAsync', 'ERR_UNEXPECTED', 'ERR_UNEXPECTED'],
  ])('%s maps %s’s %s to %s', async (methodName, functionName, nativeCode, expectedCode) => {
    phone.nativeErrors[functionName] = createNativeError(nativeCode);
    await expectErrorCode(pickers[methodName](1), expectedCode);
  });

  test('a file that is not an image is unreadable', async () => {
    await expectErrorCode(userFiles.importPhoto(addCacheFile('not an image')), 'photo-unreadable');
  });

  test('a 50-megapixel photo is never decoded at full size', async () => {
    expect(await importPhoto({ width: 8160, height: 6120 })).toMatchObject({ width: 2048, height: 1536 });
    expect(Math.max(...phone.bitmaps.map(({ width }) => width))).toBe(2048);
  });

  test('a small photo keeps its size', async () => {
    expect(await importPhoto({ width: 640, height: 480 })).toMatchObject({ width: 640, height: 480 });
  });

  test('an imported photo leaves no bitmap and no entry in the image cache', async () => {
    await importPhoto();
    expect(phone.bitmaps.filter(({ isReleased }) => !isReleased)).toEqual([]);
    expect(phone.imageDiskCacheUris).toEqual([]);
  });

  test('a full disk is named as the cause, and the bitmaps are released', async () => {
    const [{ uri }] = createPickerResult(1).assets;
    phone.isDiskFull = true;
    await expectErrorCode(userFiles.importPhoto(uri), 'storage-full');
    expect(phone.bitmaps.filter(({ isReleased }) => !isReleased)).toEqual([]);
  });
});

describe('document picker', () => {
  function chooseDocument(bytes, size = bytes.length) {
    phone.files.set(DOCUMENT_URI, bytes);
    phone.pickerResult = { assets: [{ uri: DOCUMENT_URI, name: 'policy.pdf', size }] };
    return pickers.chooseFile();
  }

  test('a cancelled picker gives no file', async () => {
    phone.pickerResult = CANCELLED_RESULT;
    expect(await pickers.chooseFile()).toBeNull();
  });

  test('a document that its provider cannot supply is unreadable', async () => {
    phone.nativeErrors.getDocumentAsync = createNativeError('ERR_FAILED_TO_READ_DOCUMENT');
    await expectErrorCode(pickers.chooseFile(), 'file-unreadable');
  });

  test('a PDF is copied into the app, and the original stays', async () => {
    const attachmentUri = await userFiles.getAttachmentUri(
      await userFiles.importPolicyFile(await chooseDocument(PDF_BYTES)),
    );
    expect(Object.fromEntries(phone.files)).toEqual({
      [DOCUMENT_URI]: PDF_BYTES,
      [attachmentUri]: PDF_BYTES,
    });
  });

  test('a refused file leaves no copy', async () => {
    const file = await chooseDocument(Buffer.from('my policy'));
    await expectErrorCode(userFiles.importPolicyFile(file), 'file-type-unsupported');
    expect([...phone.files.keys()]).toEqual([DOCUMENT_URI]);
  });

  test('an oversized file is refused before it is copied', async () => {
    const file = await chooseDocument(PDF_BYTES, 4e9);
    phone.isDiskFull = true;
    await expectErrorCode(userFiles.importPolicyFile(file), 'file-too-large');
  });

  test('a file that is deleted after it was chosen is unreadable', async () => {
    const file = await chooseDocument(PDF_BYTES);
    phone.files.delete(DOCUMENT_URI);
    await expectErrorCode(userFiles.importPolicyFile(file), 'file-unreadable');
  });

  test('a full disk is named as the cause', async () => {
    const file = await chooseDocument(PDF_BYTES);
    phone.isDiskFull = true;
    await expectErrorCode(userFiles.importPolicyFile(file), 'storage-full');
  });
});

describe('files', () => {
  test('a missing file has no URI, and removing it succeeds', async () => {
    await files.documents.remove('lease.pdf');
    expect(await files.documents.getUri('lease.pdf')).toBeNull();
  });

  test('an attachment that is missing is not uploaded', async () => {
    await expectErrorCode(userFiles.uploadAttachment({ fileName: 'photo.jpg' }, 'path'), 'file-missing');
  });

  test('a download to a full disk names the cause', async () => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true, arrayBuffer: async () => PDF_BYTES });
    phone.isDiskFull = true;
    await expectErrorCode(files.cache.download('https://media.example/lease', 'lease', {}), 'storage-full');
  });
});

describe('print and share', () => {
  test.each([
    ['Expo Go', true],
    ['a release build', false],
  ])('a record is shared as a named PDF in %s', async (_, isExpoGo) => {
    phone.isExpoGo = isExpoGo;
    await userFiles.shareHtmlAsPdf(STATEMENT);
    expect(phone.sharedFiles).toEqual([
      { name: 'Rent statement.pdf', mimeType: 'application/pdf', text: STATEMENT.html },
    ]);
  });

  test('removing the exports leaves no printed file in a release build', async () => {
    phone.isExpoGo = false;
    await userFiles.shareHtmlAsPdf(STATEMENT);
    await userFiles.removeExports();
    expect([...phone.files.keys()]).toEqual([]);
  });

  test('printing to a full disk names the cause', async () => {
    phone.isDiskFull = true;
    await expectErrorCode(userFiles.shareHtmlAsPdf(STATEMENT), 'storage-full');
  });

  test.each(['printToFileAsync', 'shareAsync'])('an export works again after %s rejects', async (name) => {
    phone.nativeErrors[name] = createNativeError('ERR_UNEXPECTED');
    await expectErrorCode(userFiles.shareHtmlAsPdf(STATEMENT), 'ERR_UNEXPECTED');
    phone.nativeErrors = {};
    await userFiles.shareHtmlAsPdf(STATEMENT);
    expect(phone.sharedFiles).toHaveLength(1);
  });

  test('a second share is refused while the first sheet is open', async () => {
    let dismissSheet;
    phone.shareSheetDismissal = new Promise((resolve) => (dismissSheet = resolve));
    const file = { uri: addCacheFile(PDF_BYTES), mimeType: 'application/pdf', fileName: 'Lease.pdf' };
    const firstShare = services.sharing.shareFile(file);
    const secondShare = services.sharing.shareFile(file);
    dismissSheet();
    await Promise.all([firstShare, expectErrorCode(secondShare, 'share-in-progress')]);
    expect(phone.sharedFiles).toHaveLength(1);
  });

  test('iOS has the permission text for the share sheet’s Save Image', () => {
    expect(appConfig.expo.ios.infoPlist.NSPhotoLibraryAddUsageDescription).toMatch(/^Porchlight saves/);
  });
});

describe('calendar', () => {
  const EVENT = { title: 'Repair visit', startDate: new Date(0), endDate: new Date(3_600_000) };

  function setIosVersion(version) {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  }

  test('iOS 16 refuses without the permission', async () => {
    setIosVersion('16.4');
    phone.isCalendarGranted = false;
    await expectErrorCode(calendar.addEvent(EVENT), 'calendar-denied');
  });

  test('iOS 17 needs no permission', async () => {
    setIosVersion('17.0');
    phone.isCalendarGranted = false;
    await calendar.addEvent(EVENT);
    expect(phone.calendarEvents).toEqual([EVENT]);
  });

  test('a cancelled event form is not an error', async () => {
    phone.calendarAction = 'canceled';
    await expect(calendar.addEvent(EVENT)).resolves.toBeUndefined();
  });

  test('a phone with no calendar app is named as the cause', async () => {
    phone.nativeErrors.createEventInCalendarAsync = new Error('No Activity found to handle Intent');
    await expectErrorCode(calendar.addEvent(EVENT), 'calendar-unavailable');
  });
});

test('a URL that no app opens rejects', async () => {
  phone.nativeErrors.openURL = new Error('Unable to open URL: tel:911');
  await expect(links.openUrl('tel:911')).rejects.toThrow('Unable to open URL');
});
