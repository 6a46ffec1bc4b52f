import NodeXmlHttpRequest from 'xhr2';
import { phone } from './phone';

const isBlocked = (url) => !phone.isConnected || Boolean(phone.blockedRequests?.test(url));

/** Gives the sandbox a real network that follows the phone's state. */
export function installNetwork() {
  globalThis.self = globalThis;

  globalThis.fetch = async (url, options = {}) => {
    phone.requestedUrls.push(url);
    if (phone.stalledRequests?.test(url)) await new Promise(() => {});
    if (isBlocked(url)) throw new TypeError('Network request failed');
    // Each phone has its own address, as the invite rate limit sees it.
    const response = await globalThis.nodeFetch(url, {
      ...options,
      headers: { ...options.headers, 'X-Forwarded-For': phone.address },
    });
    if (phone.lostResponses?.test(url)) throw new TypeError('Network request failed');
    return response;
  };

  globalThis.XMLHttpRequest = class extends NodeXmlHttpRequest {
    open(method, url, ...parameters) {
      phone.requestedUrls.push(url);
      // Nothing listens on loopback port 1, so the request fails as it would with no signal.
      super.open(method, isBlocked(url) ? 'http://127.0.0.1:1/' : url, ...parameters);
    }

    send(body) {
      // xhr2 warns when a GET has an empty body.
      super.send(body || null);
    }
  };
}
