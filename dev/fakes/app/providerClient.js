import { AppError } from '../../../functions/domain/errors';

/** Calls the dev-only `fakeProviders` function. It uses XMLHttpRequest because fetch reports no upload progress. */
export function createProviderClient(baseUrl) {
  function sendAction(action, input, onProgress) {
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', `${baseUrl}/${action}`);
      request.setRequestHeader('Content-Type', 'application/json');
      if (onProgress) request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => {
        if (request.status === 200) resolve(JSON.parse(request.responseText));
        else reject(new Error(`${action} failed with status ${request.status}`));
      };
      request.onerror = () => reject(new AppError('unavailable', `${action} got no response`));
      request.send(JSON.stringify(input));
    });
  }
  return { baseUrl, sendAction };
}
