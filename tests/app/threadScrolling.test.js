import { renderHook } from '@testing-library/react-native';
import { useThreadScroll } from '../../src/screens/requests/useThreadScroll';

const createUnreadRow = (id) => ({ id, type: 'manager', record: { readAt: null } });

let hook;
let scrollToEnd;

// The tenant has just sent a message, so an automatic scroll to the end is in progress.
beforeEach(() => {
  const listRef = { current: null };
  hook = renderHook((row) => useThreadScroll(listRef, [row], false), {
    initialProps: { id: 'first', type: 'queued' },
  });
  scrollToEnd = jest.fn();
  listRef.current = { scrollToEnd };
});

function reportScroll(distanceToEnd) {
  hook.result.current.onScroll({
    nativeEvent: {
      contentOffset: { y: 4200 - distanceToEnd },
      contentSize: { height: 5000 },
      layoutMeasurement: { height: 800 },
    },
  });
}

test('a message that arrives during an automatic scroll is followed', () => {
  reportScroll(600);
  hook.rerender(createUnreadRow('second'));
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('a message is not followed after the tenant has dragged away from the end', () => {
  hook.result.current.onScrollBeginDrag();
  reportScroll(600);
  hook.rerender(createUnreadRow('second'));
  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('a message is not followed after a screen reader has scrolled away from the end', () => {
  reportScroll(0);
  reportScroll(600);
  hook.rerender(createUnreadRow('second'));
  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('the tenant’s own message is followed from anywhere', () => {
  hook.result.current.onScrollBeginDrag();
  reportScroll(600);
  hook.rerender({ id: 'own', type: 'queued' });
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});
