import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useScreenAwake } from '@/hooks/useScreenAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const Stack = createNativeStackNavigator();

function ChartScreen() {
  useScreenAwake();
  return null;
}

test('the display stays on only while the chart is in front', async () => {
  const navigation = createNavigationContainerRef();
  await render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Chart" component={ChartScreen} />
        <Stack.Screen name="Editor">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await act(async () => navigation.navigate('Editor'));
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
  await act(async () => navigation.goBack());
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
});
