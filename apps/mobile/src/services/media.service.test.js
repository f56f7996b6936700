import { client } from '../api/client';
import { uploadPhoto } from './media.service';

/** Records what axios hands to the phone's networking, and answers as the server would. */
class RecordedRequest {
  static last;
  headers = {};
  onloadend = null;
  upload = { addEventListener: (name, listener) => (this.upload[name] = listener) };
  open(method, url) {
    RecordedRequest.last = Object.assign(this, { method, url });
  }
  setRequestHeader = (name, value) => (this.headers[name.toLowerCase()] = value);
  getAllResponseHeaders = () => 'content-type: application/json';
  addEventListener() {}
  send(body) {
    this.upload.progress({ lengthComputable: true, loaded: 50, total: 100 });
    Object.assign(this, { body, status: 201, responseText: '{"key":"abc"}' });
    this.onloadend();
  }
}

// axios looks for these as it loads.
jest.mock('axios', () => {
  globalThis.XMLHttpRequest = class {};
  globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('../../../../node_modules/axios/dist/browser/axios.cjs');
});

test("a phone uploads the file by its uri, and the system writes the form's boundary", async () => {
  globalThis.XMLHttpRequest = RecordedRequest;
  const onProgress = jest.fn();

  expect(await uploadPhoto('file:///photo.jpg', { onProgress })).toEqual({ key: 'abc' });

  const { url, headers, body, timeout } = RecordedRequest.last;
  expect(url).toMatch(/\/media$/);
  expect(body.getParts()).toMatchObject([
    { fieldName: 'file', uri: 'file:///photo.jpg', headers: { 'content-type': 'image/jpeg' } },
  ]);
  expect(headers).not.toHaveProperty('content-type');
  expect(timeout).toBeGreaterThan(client.defaults.timeout);
  expect(onProgress).toHaveBeenCalledWith(0.5);
});
