import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import sharp from 'sharp';
import WebSocket from 'ws';
import * as actions from '../../../testing/actions.js';
import { readSample } from '../../../testing/inputs.js';
import * as processes from '../../../testing/processes.js';

/** Lends tests, as `host`, what needs plain Node and cannot load under React Native's preset. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.host = { actions, processes, readSample, sharp, fetch, WebSocket };
  }
}
