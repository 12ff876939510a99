import { Buffer } from 'node:buffer';
import http from 'node:http';
import { URL } from 'node:url';
import { gunzipSync } from 'node:zlib';

const LOOPBACK_HOSTNAME = '127.0.0.1';

/** Every request of this test file so far, including those that were refused. */
export const sentRequests: NodeXmlHttpRequest[] = [];

/**
 * React Native's XMLHttpRequest over Node's HTTP client, so that tests run the axios adapter that
 * the phone runs. A request to any host but 127.0.0.1 fails without opening a socket.
 */
class NodeXmlHttpRequest {
  method = '';
  url = '';
  headers: Record<string, string> = {};
  body: string | ArrayBuffer | null = null;
  timeout = 0;
  withCredentials = true;
  responseType = '';
  isAborted = false;
  status = 0;
  responseURL: string | undefined;
  onloadend = null;
  onerror = null;
  ontimeout = null;

  private nodeRequest: http.ClientRequest | undefined;
  private responseHeaders: http.IncomingHttpHeaders = {};
  private responseBody = Buffer.alloc(0);

  get response() {
    return new Uint8Array(this.responseBody).buffer;
  }

  get responseText() {
    if (this.responseType === 'arraybuffer') throw new Error('responseType is not text');
    return this.responseBody.toString();
  }

  open(method: string, url: string) {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name: string, value: string) {
    this.headers[name.toLowerCase()] = value;
  }

  getAllResponseHeaders() {
    return Object.entries(this.responseHeaders)
      .map(([name, value]) => `${name}: ${value}`)
      .join('\r\n');
  }

  send(body: string | ArrayBuffer | null) {
    this.body = body;
    sentRequests.push(this);
    if (body !== null && !this.headers['content-type']) {
      this.failWithMessage('Payload is set but no content-type header specified');
    } else {
      this.sendNodeRequest(this.method, this.url, this.headers, Buffer.from(body ?? ''));
    }
  }

  abort() {
    this.isAborted = true;
    this.nodeRequest?.destroy();
  }

  /** Fails as the native client does, with its `message` in `responseText`. */
  failWithMessage(message: string) {
    this.responseBody = Buffer.from(message);
    this.onerror();
    this.abort();
  }

  /** Fails as if `timeout` had elapsed. */
  failWithTimeout() {
    this.ontimeout();
    this.abort();
  }

  private sendNodeRequest(method: string, url: string, headers = {}, body?: Buffer) {
    const { protocol, hostname } = new URL(url);
    if (protocol !== 'http:' || hostname !== LOOPBACK_HOSTNAME) {
      this.failWithMessage(`Tests reach only http://${LOOPBACK_HOSTNAME}`);
      return;
    }
    this.nodeRequest = http
      .request(url, { method, headers: { ...headers, 'accept-encoding': 'gzip' }, agent: false })
      .on('response', (response) => this.receiveResponse(url, response))
      .on('error', (error) => this.failWithMessage(error.message))
      .end(body);
  }

  private receiveResponse(url: string, response: http.IncomingMessage) {
    const { statusCode, headers } = response;
    if (statusCode >= 300 && headers.location) {
      response.resume();
      // Android follows a redirect with GET, and iOS follows it without Authorization.
      this.sendNodeRequest('GET', new URL(headers.location, url).href);
      return;
    }
    const chunks: Buffer[] = [];
    response
      .on('data', (chunk) => chunks.push(chunk))
      .on('error', (error) => this.failWithMessage(error.message))
      .on('end', () => {
        this.status = statusCode;
        this.responseURL = url;
        this.responseHeaders = headers;
        const body = Buffer.concat(chunks);
        const isCompressed = headers['content-encoding'] === 'gzip' && body.length > 0;
        this.responseBody = isCompressed ? gunzipSync(body) : body;
        this.onloadend();
      });
  }
}

// axios looks for this global once, when it is imported.
globalThis.XMLHttpRequest = NodeXmlHttpRequest;
