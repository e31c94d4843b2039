import { TestEnvironment } from 'jest-environment-node';
import WebSocket from 'ws';

/** React Native's test set-up cuts the network. This keeps Node's, so the app can reach a real server. */
export default class NetworkedEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeNetwork = { fetch, AbortController, WebSocket };
  }
}
