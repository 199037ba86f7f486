import {
  BaseNavigationContainer,
  CommonActions,
  createNavigationContainerRef,
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { act, createElement } from 'react';
import { create } from 'react-test-renderer';
import { expect, it, vi } from 'vitest';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';

// The core has the same hooks, without React Native.
vi.mock('@react-navigation/native', () => import('@react-navigation/core'));
vi.mock('@/components/ui/ConfirmDialog', () => ({ ConfirmDialog: 'dialog' }));
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);

function StackNavigator(props) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(state.routes.map(({ key }) => descriptors[key].render()));
}

const Stack = createNavigatorFactory(StackNavigator)();
const EmptyScreen = () => null;

function FormScreen({ navigation, route }) {
  const guard = useDiscardGuard(!route.params?.isUnchanged, () => undefined);
  return createElement('form', { guard, navigation }, guard.discardDialog);
}

/** Renders a changed form above two screens. */
async function renderForm() {
  const containerRef = createNavigationContainerRef();
  const screens = [
    { name: 'Tabs', component: EmptyScreen },
    { name: 'Week', component: EmptyScreen },
    { name: 'Form', component: FormScreen },
  ];
  const { root } = await act(async () =>
    create(
      createElement(
        BaseNavigationContainer,
        { ref: containerRef, initialState: { routes: screens.map(({ name }) => ({ name })) } },
        createElement(
          Stack.Navigator,
          null,
          ...screens.map((screen) => createElement(Stack.Screen, screen)),
        ),
      ),
    ),
  );
  return {
    ...root.findByType('form').props,
    listDialogs: () => root.findAllByType('dialog'),
    listRouteNames: () => containerRef.getRootState().routes.map(({ name }) => name),
  };
}

it.each(['exitScreen', 'exitAfterRender'])('%s removes a changed form once', async (methodName) => {
  const { guard, listRouteNames } = await renderForm();
  await act(async () => {
    guard[methodName](StackActions.pop());
    guard[methodName](StackActions.pop());
  });
  expect(listRouteNames()).toEqual(['Tabs', 'Week']);
});

it('unmounts an open discard dialog before it removes the form', async () => {
  const { navigation, guard, listDialogs, listRouteNames } = await renderForm();
  await act(async () => navigation.goBack());
  expect(listDialogs()).toHaveLength(1);
  const dialogCounts = [];
  navigation.addListener('beforeRemove', () => dialogCounts.push(listDialogs().length));

  await act(async () => guard.exitScreen(StackActions.pop()));

  expect(dialogCounts).toEqual([0]);
  expect(listRouteNames()).toEqual(['Tabs', 'Week']);
});

it.each([StackActions.pop(), CommonActions.goBack()])(
  'ignores $type from a save that ends after its form was closed',
  async (action) => {
    const { navigation, guard, listRouteNames } = await renderForm();
    await act(async () => navigation.setParams({ isUnchanged: true }));
    await act(async () => navigation.goBack());

    await act(async () => guard.exitScreen(action));

    expect(listRouteNames()).toEqual(['Tabs', 'Week']);
  },
);
