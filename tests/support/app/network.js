import { phone } from './phone';

async function fetchFromPhone(url, options = {}) {
  phone.requestedUrls.push(url);
  if (phone.stalledRequests?.test(url)) await new Promise(() => {});
  if (phone.heldRequests?.pattern.test(url)) await phone.heldRequests.released;
  if (phone.failingRequests?.test(url)) return new Response('', { status: 500 });
  if (!phone.isConnected || phone.blockedRequests?.test(url)) throw new TypeError('Network request failed');
  // Each phone has its own address, as the invite rate limit sees it.
  const response = await globalThis.nodeFetch(url, {
    ...options,
    headers: { ...options.headers, 'X-Forwarded-For': phone.address },
  });
  if (phone.lostResponses?.test(url)) throw new TypeError('Network request failed');
  return response;
}

const READY_STATES = { opened: 1, loading: 3, done: 4 };

/**
 * Like React Native's, this exposes `responseText` while it is still arriving. Firestore streams its snapshots
 * that way, and stalls for seconds on an implementation that waits for the end of the response.
 */
class StreamingXmlHttpRequest {
  status = 0;
  responseText = '';
  responseType = '';
  withCredentials = false;
  upload = {};
  requestHeaders = {};
  responseHeaders = new Map();
  controller = new AbortController();

  open(method, url) {
    Object.assign(this, { method, url, readyState: READY_STATES.opened });
  }
  setRequestHeader(name, value) {
    this.requestHeaders[name] = value;
  }
  getResponseHeader = (name) => this.responseHeaders.get(name) ?? null;
  getAllResponseHeaders = () => [...this.responseHeaders].map((header) => header.join(': ')).join('\r\n');
  abort = () => this.controller.abort();

  setReadyState(readyState) {
    this.readyState = readyState;
    if (!this.controller.signal.aborted) this.onreadystatechange?.();
  }

  async send(body) {
    const { method, requestHeaders: headers, controller } = this;
    try {
      const response = await fetchFromPhone(this.url, {
        method,
        headers,
        body: body || undefined,
        signal: controller.signal,
      });
      Object.assign(this, { status: response.status, responseHeaders: response.headers });
      const decoder = new TextDecoder();
      for await (const chunk of response.body) {
        this.responseText += decoder.decode(chunk, { stream: true });
        this.setReadyState(READY_STATES.loading);
      }
    } catch {
      this.status = 0;
    }
    this.setReadyState(READY_STATES.done);
    (this.status === 0 ? this.onerror : this.onload)?.();
  }
}

/** Gives the sandbox a real network that follows the phone's state. */
export function installNetwork() {
  Object.assign(globalThis, {
    self: globalThis,
    fetch: fetchFromPhone,
    XMLHttpRequest: StreamingXmlHttpRequest,
  });
}
