import {
  type BridgeSimulation,
  withBridge,
} from '../editor/testing/BridgeSimulation';
import { Assistant } from './Assistant';

function connectAssistant({ host, document }: BridgeSimulation): Assistant {
  const assistant = new Assistant({
    editor: host,
    document,
    streamText: jest.fn(),
    onError: jest.fn(),
    onSettled: jest.fn(),
  });
  assistant.connect();
  return assistant;
}

test('a reload of the editor withdraws Undo and Try again', () =>
  withBridge('Rain.', bridge => {
    const { store } = connectAssistant(bridge);
    store.setState({ result: { text: 'Rain.', kind: 'added' } });

    bridge.restartPage();

    expect(store.getState().result).toBeNull();
  }));
