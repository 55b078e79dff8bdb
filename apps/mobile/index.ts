import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { phoneDevice } from '@/device/phone';
import { App } from './App';

const serverUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof serverUrl !== 'string')
  throw new Error('Build the app with EXPO_PUBLIC_API_URL set to its server');

registerRootComponent(() => createElement(App, { device: phoneDevice, serverUrl }));
