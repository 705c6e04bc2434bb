import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => {
  const library = jest.requireActual('@gorhom/bottom-sheet/mock');
  class BottomSheetModal extends library.BottomSheetModal {
    dismiss() {
      this.props.onDismiss();
    }
  }
  return { ...library, BottomSheetModal, __esModule: true };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

// The app loads its fonts before the first screen. Otherwise each icon loads them and sets state.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// FlashList draws only the items that fit its measured size, and Jest measures nothing.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

// FlashList sets state in animation frames, which can fire between a test's own steps.
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks', () => {
  const { useMemo } = jest.requireActual('react');
  const hooks = jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks',
  );
  function runInAct(callback: () => void) {
    jest.requireActual('@testing-library/react-native/pure').act(callback);
  }
  function useUnmountAwareAnimationFrame() {
    const { requestAnimationFrame: requestFrame } = hooks.useUnmountAwareAnimationFrame();
    return useMemo(
      () => ({
        requestAnimationFrame: (callback: () => void) => requestFrame(() => runInAct(callback)),
      }),
      [requestFrame],
    );
  }
  return { ...hooks, useUnmountAwareAnimationFrame };
});

type SchedulerTask = (didTimeout: boolean) => unknown;

// A render during waitFor schedules its passive effects, which can run after waitFor has returned.
jest.mock('scheduler', () => {
  const scheduler = jest.requireActual('scheduler');
  function wrapTask(task: SchedulerTask): SchedulerTask {
    return (didTimeout) => {
      if (!Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT')) return task(didTimeout);
      let continuation: unknown;
      jest.requireActual('react').act(() => {
        continuation = task(didTimeout);
      });
      return continuation;
    };
  }
  return {
    ...scheduler,
    unstable_scheduleCallback: (priority: number, task: SchedulerTask, options?: object) =>
      scheduler.unstable_scheduleCallback(priority, wrapTask(task), options),
  };
});

// VirtualizedList sets state from a batching timer, which can fire between a test's own steps.
jest.mock('react-native/Libraries/Lists/FlatList', () => {
  const { prototype } = jest.requireActual('react-native/Libraries/Lists/VirtualizedList').default;
  const { componentDidMount } = prototype;
  prototype.componentDidMount = function () {
    const updateCells = this._updateCellsToRender;
    this._updateCellsToRender = () => {
      // A high-priority update runs synchronously in a commit, where act must not flush.
      if (this._hiPriInProgress) updateCells();
      else jest.requireActual('@testing-library/react-native/pure').act(updateCells);
    };
    componentDidMount.call(this);
  };
  return jest.requireActual('react-native/Libraries/Lists/FlatList');
});

// Hermes lacks these, so the app must not depend on Node's.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');
