import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, PixelRatio, Platform, StyleSheet } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { showToast } from '../../src/services/toasts';
import {
  expectNoText,
  expectText,
  findControl,
  pressControl,
  queryControl,
  waitUntil,
} from '../support/app/controls';
import { openHome, openThread, sendRequest } from '../support/app/flows';
import { phone, tapNotification } from '../support/app/phone';

// Metro bundles this entry. The CommonJS build's worklets capture all of react-native, which throws under Jest.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

const ANDROID_BITMAP_LIMIT_BYTES = 100 * 1024 * 1024;
const BYTES_PER_PIXEL = 4;

beforeEach(() => {
  phone.isMotionReduced = false;
});

afterEach(() => jest.restoreAllMocks());

const createLayoutEvent = (width, height) => ({ nativeEvent: { layout: { x: 0, y: 0, width, height } } });

function dragGesture(gesture, movement) {
  fireGestureHandler(gesture, [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.ACTIVE, ...movement },
    { state: State.END, ...movement },
  ]);
}

describe('a sheet', () => {
  async function openSheet() {
    await openThread();
    await pressControl('Attach a photo');
    await findControl('Take a photo');
  }

  test('closes when its handle is dragged down', async () => {
    await openSheet();
    // Jest has no layout engine. These are the sizes of the sheet's container, content and handle.
    const sheet = screen.UNSAFE_getByType(BottomSheet.type);
    const measuredViews = sheet.findAll(({ type, props }) => type === 'View' && props.onLayout);
    fireEvent(measuredViews[0], 'layout', createLayoutEvent(400, 800));
    fireEvent(screen.getByLabelText('Close'), 'contentSizeChange', 400, 280);
    fireEvent(measuredViews.at(-1), 'layout', createLayoutEvent(400, 20));
    const body = sheet.find(({ type, props }) => type === 'View' && props.jestAnimatedStyle?.value.transform);
    await waitUntil('the sheet to open', () => getAnimatedStyle(body).transform[0].translateY === 500);

    dragGesture(sheet.findAllByType(GestureDetector).at(-1).props.gesture, {
      translationY: 250,
      velocityY: 900,
    });
    await expectNoText('Take a photo');
    await findControl('Message your manager');
  });

  test('hides the screen from screen readers until it closes', async () => {
    await openSheet();
    expect(queryControl('Message your manager')).toBeNull();
    await pressControl('Close');
    await findControl('Message your manager');
  });

  test('stays open under a toast', async () => {
    await openSheet();
    showToast('Saved');
    await expectText('Saved', 'Take a photo');
  });

  test('closes when a notification opens another screen', async () => {
    const { uid } = await openThread();
    await pressControl('Attach a photo');
    await findControl('Take a photo');
    tapNotification({ tenantId: uid, path: 'insurance' });
    await expectNoText('Take a photo');
    await expectText('Renters insurance');
  });

  if (Platform.OS === 'android') {
    test('closes on Back and leaves its screen open', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await openSheet();
      const [, handleBackPress] = addListener.mock.lastCall;
      expect(handleBackPress()).toBe(true);
      await findControl('Message your manager');
    });
  }
});

describe('the photo viewer', () => {
  async function openFirstPhoto() {
    await openHome();
    await sendRequest({ photoCount: 2 });
    await pressControl('Open photo 1 of 2');
    const photo = await waitUntil('the photo', () => screen.queryByLabelText('Photo 1 of 2'));
    fireEvent(screen.getByTestId('root'), 'layout', createLayoutEvent(400, 800));
    fireEvent(photo, 'layout', createLayoutEvent(400, 300));
    return photo;
  }

  test('zooms on a double tap', async () => {
    await openFirstPhoto();
    const zoomedView = screen
      .getByTestId('child-0')
      .find(({ type, props }) => type === 'View' && props.onLayout);
    fireGestureHandler(getByGestureTestId('doubleTap'), [{ x: 200, y: 400 }]);
    await waitUntil('the maximum zoom', () => getAnimatedStyle(zoomedView).transform[2].scale === 5);
  });

  test('shows the next photo on a swipe', async () => {
    await openFirstPhoto();
    dragGesture(getByGestureTestId('pan'), { translationX: -300, velocityX: -900, absoluteX: -300 });
    await expectText('Photo 2 of 2');
  });

  test('decodes a 50-megapixel photo under Android’s bitmap limit, with detail for zooming', async () => {
    const photo = await openFirstPhoto();
    fireEvent(photo, 'load', { source: { width: 8160, height: 6120 } });
    const { width, height } = StyleSheet.flatten(photo.props.style);
    const [widthPx, heightPx] = [width, height].map(PixelRatio.getPixelSizeForLayoutSize);
    expect(photo.props.allowDownscaling).not.toBe(false);
    expect(widthPx * heightPx * BYTES_PER_PIXEL).toBeLessThan(ANDROID_BITMAP_LIMIT_BYTES);
    expect(widthPx).toBeGreaterThan(4000);
  });
});

test('content that fades in rests fully visible', async () => {
  await openHome();
  await pressControl('Requests');
  expect(await screen.findByText(/^No .*requests/)).toBeVisible();
});
