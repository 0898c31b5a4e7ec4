// Through the axios build, XMLHttpRequest and FormData that a phone runs, down to React Native's native network module.
import { waitFor } from '@testing-library/react-native';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';
import Networking from 'react-native/Libraries/Network/RCTNetworking';
import { mediaRoutes } from '@contract/core/media';
import { createApi } from './create-api';

jest.mock('axios', () => {
  globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  jest.requireActual('expo/src/winter/FormData').installFormDataPatch(globalThis.FormData);
  return jest.requireActual('../../node_modules/axios/dist/browser/axios.cjs');
});
jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
  const EventEmitter = jest.requireActual('react-native/Libraries/vendor/emitter/EventEmitter').default;
  return { __esModule: true, default: Object.assign(new EventEmitter(), { sendRequest: jest.fn() }) };
});

const api = createApi('https://staff.example', { token: 'secret', onEnded() {} });
const key = '0b0e7c1e-6a3f-4c59-9d55-3f1f6c0a7b21';

async function answer(status, type, body) {
  await waitFor(() => expect(Networking.sendRequest).toHaveBeenCalled());
  const [method, , url, headers, data, , , , onStarted] = Networking.sendRequest.mock.lastCall;
  Networking.sendRequest.mockClear();
  onStarted(1);
  Networking.emit('didReceiveNetworkResponse', [1, status, { 'Content-Type': type }, url]);
  Networking.emit('didReceiveNetworkData', [1, body]);
  Networking.emit('didCompleteNetworkResponse', [1, '', false]);
  return { method, headers, body: convertRequestBody(data) };
}

test('an upload is a form part that the phone streams from disk', async () => {
  const file = { uri: 'file:///outbox/1.m4a', name: 'voice.m4a', mimeType: 'audio/mp4', size: 4_000 };
  const uploading = api.upload(mediaRoutes.upload, { query: { name: file.name } }, file);
  const { method, headers, body } = await answer(201, 'application/json', JSON.stringify({ mediaKey: key }));

  expect(await uploading).toEqual({ mediaKey: key });
  expect(method).toBe('POST');
  expect(headers.authorization).toBe('Bearer secret');
  // Android refuses a form under any other type.
  expect(headers['content-type'] ?? 'multipart/form-data').toBe('multipart/form-data');
  expect(body.formData).toMatchObject([
    {
      uri: file.uri,
      headers: { 'content-disposition': 'form-data; name="file"; filename="voice.m4a"', 'content-type': 'audio/mp4' },
    },
  ]);
});

test('a download gives its bytes, and a refused one its reason', async () => {
  const download = () => api.download(mediaRoutes.read, { params: { key }, query: {} });

  const found = download();
  await answer(200, 'audio/mp4', btoa('\x00\x80\xff'));
  expect(await found).toEqual({ bytes: new Uint8Array([0, 128, 255]), mimeType: 'audio/mp4' });

  const refused = download().catch((error) => error);
  await answer(404, 'application/json', btoa(JSON.stringify({ code: 'not-found', message: 'Not found' })));
  expect(await refused).toMatchObject({ status: 404, code: 'not-found' });
});
