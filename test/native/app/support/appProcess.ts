import { installFakeDevice } from './fakeDevice';

/** A Thursday, in the time zone of the test process. */
const CURRENT_TIME = new Date(2027, 0, 7, 12, 0);
const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'];

let unmountScreens = () => {};

function endProcess(device) {
  unmountScreens();
  jest.useRealTimers();
  device.closeDatabases();
  jest.resetModules();
}

/** Gives each test a new device. A test fails if it leaves an entry in `consoleCalls`. */
export function setUpDevice() {
  const fixture = { device: null, consoleCalls: [] };
  beforeEach(() => {
    fixture.device = installFakeDevice();
    for (const method of CONSOLE_METHODS) {
      jest.spyOn(console, method).mockImplementation((...args) => fixture.consoleCalls.push(args));
    }
  });
  afterEach(() => {
    endProcess(fixture.device);
    fixture.device.deleteSandbox();
    expect(fixture.consoleCalls.splice(0)).toEqual([]);
  });
  return fixture;
}

async function mountScreens(RootComponent) {
  const { act, cleanup, fireEvent, render } = jest.requireActual(
    '@testing-library/react-native/pure',
  );
  const screen = render(jest.requireActual('react').createElement(RootComponent));
  unmountScreens = cleanup;

  /** Every fake replies in a microtask, so the effects of `action` settle within one `act`. */
  const runAction = (action) =>
    act(async () => {
      await action();
      await jest.advanceTimersByTimeAsync(0);
    });
  const emitEvent = (element, ...event) => runAction(() => fireEvent(element, ...event));
  const pressControl = (role, name) => emitEvent(screen.getByRole(role, { name }), 'press');

  await runAction(() => {});
  return {
    screen,
    runAction,
    emitEvent,
    pressControl,
    pressButton: (name) => pressControl('button', name),
    enterText: (label, text) => emitEvent(screen.getByLabelText(label), 'changeText', text),
    expectHeading: (name) => expect(screen.getByRole('heading', { name })).toBeTruthy(),
    expectText: (text) => expect(screen.getByText(text)).toBeTruthy(),
  };
}

/** Ends the previous process, then evaluates the production entry in a new module registry. */
export function startProcess(device) {
  endProcess(device);
  // The library resets fake timers while it loads, so it must load first.
  jest.requireActual('@testing-library/react-native/pure');
  jest.useFakeTimers({
    now: CURRENT_TIME,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const tasksByName = new Map();
  jest.doMock('expo-task-manager', () => ({
    defineTask: (name, runTask) => tasksByName.set(name, runTask),
  }));
  const { AppRegistry, Dimensions } = jest.requireActual('react-native');
  const metrics = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('@/index');

  // Expo registers a placeholder before the entry registers the app.
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return {
    mountScreens: () => mountScreens(getRootComponent()),
    runRegisteredTasks: () =>
      Promise.all([...device.registeredTaskNames].map((name) => tasksByName.get(name)())),
  };
}

export const launchApp = (device) => startProcess(device).mountScreens();
